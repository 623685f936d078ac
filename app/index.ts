import "./src/utils/zodWithoutEval";
import { registerRootComponent } from "expo";
import { App } from "./App";
import { prepareHost } from "./src/utils/prepareHost";

prepareHost();
registerRootComponent(App);
