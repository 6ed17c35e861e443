import { Header } from "../../Components/Header";
import { Screen } from "../../Components/Screen";
import { SecuritySection } from "../Lock/SecuritySection";
import { FormatsSection } from "./FormatsSection";
import { SalesSection } from "./SalesSection";

export const SettingsScreen = ({ navigation }) => (
    <Screen header={<Header title="Settings" onBack={navigation.goBack} />}>
        <FormatsSection />
        <SalesSection />
        <SecuritySection />
    </Screen>
);
