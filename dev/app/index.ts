import "./src/browserScreens.css";
import "./src/browserSwitch.css";

import { registerRootComponent } from "expo";

import DevApp from "./src/DevApp";

registerRootComponent(DevApp);
