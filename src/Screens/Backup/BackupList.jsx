import { StyleSheet } from "react-native";
import { CardSegment } from "../../Components/Card";
import { ListRow } from "../../Components/ListRow";
import { SectionLabel } from "../../Components/Section";
import { VirtualList } from "../../Components/VirtualList";
import { spacing } from "../../Config/theme";
import { useFormatters } from "../../Hooks/useFormatters";
import { useToday } from "../../Hooks/useToday";
import { formatBackupTime, formatFileSize, TARGET_TILES } from "./backupTexts";

const toEntries = ({ title, files }) =>
    files.map((file, index) => ({
        file,
        sectionTitle: index === 0 ? title : null,
        isLast: index === files.length - 1,
    }));

/** A virtualized list with one card for each of `sections`, `{title, files}`, that has files. */
export const BackupList = ({ sections, onSelect }) => {
    const formatters = useFormatters();
    const today = useToday();

    const renderEntry = ({ item: { file, sectionTitle, isLast } }) => (
        <>
            {sectionTitle && <SectionLabel title={sectionTitle} style={styles.label} />}
            <CardSegment isFirst={Boolean(sectionTitle)} isLast={isLast}>
                <ListRow
                    {...TARGET_TILES[file.targetId]}
                    title={formatBackupTime(file.createdAt, formatters, today)}
                    subtitle={`${formatFileSize(file.size)} · ${file.name}`}
                    onPress={() => onSelect(file)}
                />
            </CardSegment>
        </>
    );

    return (
        <VirtualList
            data={sections.flatMap(toEntries)}
            renderItem={renderEntry}
            keyExtractor={({ file }) => `${file.targetId}/${file.id ?? file.name}`}
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    label: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
