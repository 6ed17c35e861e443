import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { Card } from "../../Components/Card";
import { Divider } from "../../Components/Divider";
import { MissingCostBanner } from "../../Components/MissingCostBanner";
import { MoneyText } from "../../Components/MoneyText";
import { QueryState } from "../../Components/States/QueryState";
import { spacing } from "../../Config/theme";
import { listProfitAndLossLines } from "../../Domain/Money/profitAndLoss";
import { useFormatters } from "../../Hooks/useFormatters";
import { useSettings } from "../../Hooks/useSettings";
import { useProfitAndLoss } from "../../Hooks/useSummary";
import { ROW_COUNT_STEP } from "./ProfitTable";

const INITIAL_EXPENSE_COUNT = 6;

const LINE_STYLES = {
    main: { label: { variant: "body" }, money: { variant: "row" } },
    part: {
        label: { variant: "caption", tone: "secondary" },
        money: { variant: "caption", tone: "secondary" },
    },
    total: { label: { variant: "amount" }, money: { variant: "title", isSigned: true } },
};

const StatementLine = ({ label, amount, kind = "main" }) => {
    const { formatMoney } = useFormatters();
    return (
        <View
            accessible
            role="group"
            aria-label={`${label} ${formatMoney(amount)}`}
            style={[styles.line, kind === "part" && styles.part]}
        >
            <AppText {...LINE_STYLES[kind].label} numberOfLines={2} style={styles.label}>
                {label}
            </AppText>
            <MoneyText
                {...LINE_STYLES[kind].money}
                amount={amount}
                align="right"
                style={styles.amount}
            />
        </View>
    );
};

const ExpenseLines = ({ lines }) => {
    const [lineCount, setLineCount] = useState(INITIAL_EXPENSE_COUNT);
    return (
        <>
            {lines.slice(0, lineCount).map(({ label, amount }) => (
                <StatementLine key={label} label={label} amount={amount} kind="part" />
            ))}
            {lines.length > lineCount && (
                <Button
                    label="Show more expenses"
                    variant="text"
                    onPress={() => setLineCount(lineCount + ROW_COUNT_STEP)}
                />
            )}
        </>
    );
};

export const ProfitAndLossCard = ({ filter, rangeLabel }) => {
    const { decimals } = useSettings();
    const query = useProfitAndLoss(filter);

    const renderStatement = statement => (
        <>
            {listProfitAndLossLines(statement, decimals).map(line => (
                <Fragment key={line.key}>
                    <StatementLine label={line.label} amount={line.amount} />
                    {line.expenseLines && <ExpenseLines lines={line.expenseLines} />}
                </Fragment>
            ))}
            <Divider />
            <StatementLine label="Profit" amount={statement.profit} kind="total" />
        </>
    );

    return (
        <>
            <Card style={styles.card}>
                <View>
                    <AppText role="heading" variant="amount">
                        Profit and loss
                    </AppText>
                    <AppText variant="caption" tone="secondary">
                        {rangeLabel}
                    </AppText>
                </View>
                <QueryState query={query} errorTitle="Could not load the profit and loss">
                    {renderStatement}
                </QueryState>
            </Card>
            <MissingCostBanner saleCount={query.data?.missingCostCount} />
        </>
    );
};

const styles = StyleSheet.create({
    card: { gap: 10 },
    line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    part: { marginTop: -spacing.xs, paddingLeft: spacing.md },
    label: { flex: 1 },
    amount: { maxWidth: "60%" },
});
