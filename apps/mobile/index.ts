import "expo";

import { createDeviceServices } from "./src/platform/deviceServices";
import { registerDeviceTasks } from "./src/platform/registerDeviceTasks";
import { registerApp } from "./src/registerApp";

const runtime = registerApp(createDeviceServices());
registerDeviceTasks(runtime);
