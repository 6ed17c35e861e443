import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { Card, ListCard } from "../../Components/Card";
import { ListRow } from "../../Components/ListRow";
import { Screen } from "../../Components/Screen";
import { Section } from "../../Components/Section";
import { InitialTile, Tile } from "../../Components/Tile";
import { spacing } from "../../Config/theme";
import { ExportGuideSheet } from "./ExportGuideSheet";
import { EXPORT_GUIDES } from "./exportGuides";
import { TaskErrorBanner } from "./TaskErrorBanner";

export const PickStep = ({ flow, header }) => {
    const [openGuide, setOpenGuide] = useState(null);
    return (
        <Screen
            header={header}
            footer={<Button label="Pick a file" icon="file-plus" onPress={flow.pickFile} />}
        >
            <TaskErrorBanner task={flow.task} title="This file can’t be imported" />
            <Card style={styles.introduction}>
                <Tile icon="download" tone="profit" size={56} isRound />
                <AppText role="heading" variant="title" align="center">
                    Bring in your sales
                </AppText>
                <AppText tone="secondary" align="center">
                    Pick a marketplace export just as you downloaded it, or your own spreadsheet
                    saved as CSV. Importing a file twice never doubles a sale.
                </AppText>
            </Card>
            <Section title="Which file to download" note="CSV in UTF-8, up to 10 MB.">
                <ListCard>
                    {EXPORT_GUIDES.map(guide => (
                        <ListRow
                            key={guide.name}
                            left={<InitialTile name={guide.name} />}
                            title={guide.name}
                            subtitle={guide.summary}
                            onPress={() => setOpenGuide(guide)}
                        />
                    ))}
                </ListCard>
            </Section>
            {openGuide && <ExportGuideSheet guide={openGuide} onClose={() => setOpenGuide(null)} />}
        </Screen>
    );
};

const styles = StyleSheet.create({
    introduction: { alignItems: "center", gap: spacing.sm, paddingVertical: 20 },
});
