import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { BACKUP_ROUTES } from "../Screens/Backup/routes";
import { EDITOR_ROUTES } from "../Screens/Editor/routes";
import { IMPORT_ROUTES } from "../Screens/Import/routes";
import { ITEMS_ROUTES } from "../Screens/Items/routes";
import { LOCK_ROUTES } from "../Screens/Lock/routes";
import { REPORTS_ROUTES } from "../Screens/Reports/routes";
import { SALES_ROUTES } from "../Screens/Sales/routes";
import { SETTINGS_ROUTES } from "../Screens/Settings/routes";
import { SUMMARY_ROUTES } from "../Screens/Summary/routes";

const Stack = createNativeStackNavigator();

/** Each area's routes.js maps its route names to screen components. */
const ROUTES = {
    ...SALES_ROUTES,
    ...EDITOR_ROUTES,
    ...ITEMS_ROUTES,
    ...SUMMARY_ROUTES,
    ...REPORTS_ROUTES,
    ...IMPORT_ROUTES,
    ...BACKUP_ROUTES,
    ...SETTINGS_ROUTES,
    ...LOCK_ROUTES,
};

export const RootStack = () => (
    <Stack.Navigator initialRouteName="Sales" screenOptions={{ headerShown: false }}>
        {Object.entries(ROUTES).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
        ))}
    </Stack.Navigator>
);
