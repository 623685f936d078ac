import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { Account } from "../screens/Account";
import { Sync } from "../screens/Sync";
import { Audit } from "../screens/Audit";
import { MainTabs } from "./MainTabs";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

export function AppStack(): ReactElement {
  const animation = useReducedMotion() ? "none" : "slide_from_right";
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Sync" component={Sync} />
      <Stack.Screen name="Account" component={Account} />
      <Stack.Screen name="Audit" component={Audit} />
    </Stack.Navigator>
  );
}
