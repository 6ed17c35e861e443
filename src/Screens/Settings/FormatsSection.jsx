import { format } from "date-fns/format";
import { set } from "date-fns/set";
import { ListCard } from "../../Components/Card";
import { Section } from "../../Components/Section";
import { DATE_FORMATS, TIME_PATTERNS, WEEKDAY_NAMES } from "../../Domain/Dates/dateFormats";
import { useFormatters } from "../../Hooks/useFormatters";
import { useSettings } from "../../Hooks/useSettings";
import { useToday } from "../../Hooks/useToday";
import { ChoiceRow } from "./ChoiceRow";
import { CurrencySheet, SAMPLE_AMOUNT } from "./CurrencySheet";
import { SheetRow } from "./SheetRow";

const WEEK_START_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({ value: index + 1, label }));
const DATE_ORDER_NAMES = { M: "Month first", d: "Day first", y: "Year first" };
const CLOCK_NAMES = { "12h": "12-hour", "24h": "24-hour" };

export const FormatsSection = () => {
    const { currencyCode } = useSettings();
    const { formatMoney } = useFormatters();
    const sampleDate = set(useToday(), { hours: 14, minutes: 35 });

    const dateOptions = DATE_FORMATS.map(pattern => ({
        value: pattern,
        label: format(sampleDate, pattern),
        description: DATE_ORDER_NAMES[pattern[0]],
    }));
    const timeOptions = Object.entries(TIME_PATTERNS).map(([value, pattern]) => ({
        value,
        label: format(sampleDate, pattern),
        description: CLOCK_NAMES[value],
    }));

    return (
        <Section title="Money and dates">
            <ListCard>
                <SheetRow
                    icon="dollar-sign"
                    tone="profit"
                    title="Currency"
                    value={`${currencyCode} · ${formatMoney(SAMPLE_AMOUNT)}`}
                    renderSheet={closeSheet => <CurrencySheet onClose={closeSheet} />}
                />
                <ChoiceRow
                    icon="calendar"
                    title="First day of week"
                    field="weekStart"
                    options={WEEK_START_OPTIONS}
                />
                <ChoiceRow
                    icon="hash"
                    title="Date format"
                    field="dateFormat"
                    options={dateOptions}
                />
                <ChoiceRow
                    icon="clock"
                    title="Time format"
                    field="timeFormat"
                    options={timeOptions}
                />
            </ListCard>
        </Section>
    );
};
