import { Header } from "../../../Components/Header";
import { Screen } from "../../../Components/Screen";
import { ReportMailCard } from "./ReportMailCard";

/** Opened by the home screen's notice, as the card is below the fold on the Reports screen. */
export const ReportMailScreen = ({ navigation }) => (
    <Screen header={<Header title="Reports" onBack={navigation.goBack} />}>
        <ReportMailCard />
    </Screen>
);
