import { Button } from "../../Components/Button";
import { ButtonRow } from "../../Components/ButtonRow";
import { ListCard } from "../../Components/Card";
import { ListRow } from "../../Components/ListRow";
import { Screen } from "../../Components/Screen";
import { Section } from "../../Components/Section";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { QueryState } from "../../Components/States/QueryState";
import { formatCount } from "../../Domain/text";
import { PREVIEW_ROW_COUNT, PreviewTable } from "./PreviewTable";

const TARGET_OPTIONS = [
    { value: "sales", label: "Sales" },
    { value: "items", label: "Items" },
];

export const PreviewStep = ({ flow, header }) => {
    const { table, choices, mappingQuery } = flow;
    const rowCount = table.rows.length;
    const footer = (
        <ButtonRow isLastDominant>
            <Button label="Change file" variant="tinted" onPress={() => flow.showStep("pick")} />
            <Button
                label="Continue"
                isDisabled={!mappingQuery.data}
                onPress={() => flow.showStep("mapping")}
            />
        </ButtonRow>
    );
    return (
        <Screen header={header} footer={footer}>
            <ListCard>
                <ListRow
                    icon="file-text"
                    title={table.fileName}
                    titleLineCount={2}
                    subtitle={`${formatCount(rowCount, "row")} · ${formatCount(table.headers.length, "column")}`}
                />
            </ListCard>
            <QueryState query={mappingQuery} errorTitle="Could not read the columns">
                {mapping => (
                    <>
                        <Section title="Import as">
                            <SegmentedControl
                                label="Import as"
                                options={TARGET_OPTIONS}
                                value={choices.target ?? mapping.target}
                                onChange={flow.chooseTarget}
                            />
                        </Section>
                        <Section
                            title={
                                rowCount > PREVIEW_ROW_COUNT
                                    ? `First ${PREVIEW_ROW_COUNT} rows`
                                    : "Rows"
                            }
                        >
                            <PreviewTable table={table} columnMap={mapping.columnMap} />
                        </Section>
                    </>
                )}
            </QueryState>
        </Screen>
    );
};
