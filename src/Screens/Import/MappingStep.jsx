import { Button } from "../../Components/Button";
import { ButtonRow } from "../../Components/ButtonRow";
import { Screen } from "../../Components/Screen";
import { QueryState } from "../../Components/States/QueryState";
import { formatCount } from "../../Domain/text";
import { ColumnsSection } from "./ColumnsSection";
import { FormatsCard } from "./FormatsCard";
import { FeeEstimateBanner, RecognitionBanner } from "./MappingBanners";
import { OverlapsSheet } from "./OverlapsSheet";
import { QuestionCard } from "./QuestionCard";
import { TaskErrorBanner } from "./TaskErrorBanner";

const isComplete = ({ missingRoles, questions }) =>
    missingRoles.length === 0 && questions.every(question => question.answer !== null);

export const MappingStep = ({ flow, header }) => {
    const { table, mappingQuery, overlaps } = flow;
    const footer = (
        <ButtonRow isLastDominant>
            <Button
                label="Back"
                aria-label="Back to the rows"
                variant="tinted"
                onPress={() => flow.showStep("preview")}
            />
            <Button
                label={`Import ${formatCount(table.rows.length, "row")}`}
                isLoading={mappingQuery.isFetching}
                isDisabled={!mappingQuery.isSuccess || !isComplete(mappingQuery.data)}
                onPress={flow.startImport}
            />
        </ButtonRow>
    );
    return (
        <Screen header={header} footer={footer}>
            <TaskErrorBanner task={flow.task} title="The import didn’t finish" />
            <QueryState query={mappingQuery} errorTitle="Could not read the columns">
                {mapping => (
                    <>
                        <RecognitionBanner table={table} mapping={mapping} />
                        {mapping.questions.map(question => (
                            <QuestionCard
                                key={question.choiceName}
                                question={question}
                                onAnswer={answer => flow.choose({ [question.choiceName]: answer })}
                            />
                        ))}
                        <FeeEstimateBanner mapping={mapping} />
                        <ColumnsSection flow={flow} mapping={mapping} />
                        <FormatsCard flow={flow} mapping={mapping} />
                    </>
                )}
            </QueryState>
            {overlaps && (
                <OverlapsSheet
                    sales={overlaps}
                    onImport={flow.importRows}
                    onClose={flow.closeOverlaps}
                />
            )}
        </Screen>
    );
};
