import { SafeAreaProvider } from "react-native-safe-area-context";
import { BrowserSweeper } from "./components/BrowserSweeper.js";
import { Overlays } from "./components/Overlays.js";
import { CrashGuard } from "./components/ScreenFrame.js";
import { StoreGate } from "./components/StoreGate.js";
import { ConnectionProvider } from "./context/ConnectionContext.js";
import { AppStack } from "./navigation/AppStack.js";

export const App = () => (
	<SafeAreaProvider>
		<StoreGate>
			<ConnectionProvider>
				<CrashGuard>
					<Overlays>
						<AppStack />
					</Overlays>
				</CrashGuard>
				<BrowserSweeper />
			</ConnectionProvider>
		</StoreGate>
	</SafeAreaProvider>
);
