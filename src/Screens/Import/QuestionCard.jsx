import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { Card } from "../../Components/Card";
import { ChipGroup } from "../../Components/Chip";
import { Tile } from "../../Components/Tile";
import { spacing } from "../../Config/theme";
import { parseDecimal } from "../../Domain/Money/numberParsing";
import { parseDate } from "../../Services/Import/values/parseDate";
import { DATE_ORDER_OPTIONS, DECIMAL_MARK_OPTIONS, findOptionLabel } from "./formatOptions";

/** Each returns the wording of one kind of question, with every reading of its example. */
const DESCRIBERS = {
    dateOrder: ({ example, candidates }) => ({
        title: `Which date is ${example}?`,
        message: "The file’s dates can be read either way.",
        options: candidates.map(value => {
            const date = parseDate(example, value);
            return {
                value,
                label: date
                    ? format(date.time, "MMMM d, yyyy")
                    : findOptionLabel(DATE_ORDER_OPTIONS, value),
            };
        }),
    }),
    decimalMark: ({ example, candidates }) => ({
        title: `How much is ${example}?`,
        message: "The file’s numbers can be read either way.",
        options: candidates.map(value => {
            const decimal = parseDecimal(example, value);
            return {
                value,
                label:
                    decimal === null
                        ? findOptionLabel(DECIMAL_MARK_OPTIONS, value)
                        : String(Number(decimal)),
            };
        }),
    }),
    areNegativeChargesCosts: () => ({
        title: "What are the negative amounts?",
        message: "Every fee or shipping amount in this file is below 0.",
        options: [
            { value: true, label: "Costs I paid" },
            { value: false, label: "Credits I got back" },
        ],
    }),
    isCurrencyAccepted: ({ fileCurrency, ownCurrency }) => ({
        title: `This file is in ${fileCurrency}`,
        message: `Your records are in ${ownCurrency}, and amounts are never converted.`,
        options: [{ value: true, label: `Import as ${ownCurrency}` }],
    }),
};

/** Asks what the file alone cannot settle. */
export const QuestionCard = ({ question, onAnswer }) => {
    const navigation = useNavigation();
    const { title, message, options } = DESCRIBERS[question.choiceName](question);
    const isOpen = question.answer === null;
    return (
        <Card style={styles.card}>
            <View style={styles.titleRow}>
                <Tile
                    icon={isOpen ? "help-circle" : "check"}
                    tone={isOpen ? "warning" : "profit"}
                />
                <View style={styles.texts}>
                    <AppText role="heading" variant="row">
                        {title}
                    </AppText>
                    <AppText variant="caption" tone="secondary">
                        {message}
                    </AppText>
                </View>
            </View>
            <View style={styles.answers}>
                <ChipGroup
                    options={options}
                    value={question.answer}
                    onChange={onAnswer}
                    style={styles.chips}
                />
                {question.choiceName === "isCurrencyAccepted" && (
                    <Button
                        label="Change my currency"
                        variant="text"
                        onPress={() => navigation.navigate("Settings")}
                        style={styles.link}
                    />
                )}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    texts: { flex: 1 },
    chips: { flexGrow: 1, maxWidth: "100%" },
    answers: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
    link: { marginVertical: -6 },
});
