import { ListCard } from "../../Components/Card";
import { OptionRow } from "../../Components/OptionRow";
import { Section } from "../../Components/Section";
import { REPORT_FORMATS } from "../../Services/Reports/reportFormats";

export const FORMAT_OPTIONS = {
    csv: {
        icon: "file-text",
        tone: "warning",
        description: "For spreadsheets and bookkeeping",
    },
    html: { icon: "printer", tone: "accent", description: "Printable, with profit and loss" },
    xml: { icon: "grid", tone: "profit", description: "A formatted sheet with totals" },
};

export const FormatSection = ({ format, onChange }) => (
    <Section title="Format">
        <ListCard role="radiogroup" aria-label="Format">
            {Object.entries(REPORT_FORMATS).map(([value, { label }]) => (
                <OptionRow
                    key={value}
                    option={{ label, ...FORMAT_OPTIONS[value] }}
                    isSelected={value === format}
                    onPress={() => onChange(value)}
                />
            ))}
        </ListCard>
    </Section>
);
