import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../Components/Card";
import { ListRow } from "../../Components/ListRow";
import { Section } from "../../Components/Section";
import { formatCount } from "../../Domain/text";
import { useChannelFees } from "../../Hooks/useChannelFees";
import { useSettings } from "../../Hooks/useSettings";
import { ReportEmailSheet } from "./ReportEmailSheet";
import { SaleDefaultsSheet } from "./SaleDefaultsSheet";
import { SheetRow } from "./SheetRow";

const describeChannels = channels =>
    channels.length === 0 ? "None" : formatCount(channels.length, "channel");

export const SalesSection = () => {
    const navigation = useNavigation();
    const { defaultQuantity, defaultChannel, defaultEmail } = useSettings();
    const { data: channels } = useChannelFees();
    return (
        <Section title="Sales and reports">
            <ListCard>
                <SheetRow
                    icon="edit-3"
                    tone="accent"
                    title="New sale defaults"
                    value={
                        defaultChannel
                            ? `${defaultQuantity} · ${defaultChannel}`
                            : `Quantity ${defaultQuantity}`
                    }
                    renderSheet={closeSheet => <SaleDefaultsSheet onClose={closeSheet} />}
                />
                <ListRow
                    icon="percent"
                    tone="accent"
                    title="Channel fees"
                    value={channels && describeChannels(channels)}
                    onPress={() => navigation.navigate("ChannelFees")}
                />
                <SheetRow
                    icon="mail"
                    tone="warning"
                    title="Report email"
                    subtitle={defaultEmail}
                    value={defaultEmail ? null : "Not set"}
                    renderSheet={closeSheet => <ReportEmailSheet onClose={closeSheet} />}
                />
            </ListCard>
        </Section>
    );
};
