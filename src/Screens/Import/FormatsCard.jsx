import { ListCard } from "../../Components/Card";
import { ListRow } from "../../Components/ListRow";
import { OptionSheet } from "../../Components/Overlays/OptionSheet";
import { useState } from "react";
import { DATE_ORDER_OPTIONS, DECIMAL_MARK_OPTIONS, findOptionLabel } from "./formatOptions";

const FORMATS = [
    { choiceName: "dateOrder", title: "Date format", options: DATE_ORDER_OPTIONS },
    { choiceName: "decimalMark", title: "Number format", options: DECIMAL_MARK_OPTIONS },
];

export const FormatsCard = ({ flow, mapping }) => {
    const [openFormat, setOpenFormat] = useState(null);

    /** Returns null for a format that is still to be chosen, or on which no date depends. */
    const getValue = choiceName => {
        const isOpen = mapping.questions.some(
            question => question.choiceName === choiceName && question.answer === null,
        );
        const isAutomatic =
            choiceName === "dateOrder" && !mapping.isDateOrderRelevant && !flow.choices.dateOrder;
        return isOpen || isAutomatic ? null : mapping[choiceName];
    };
    const formatValue = ({ choiceName, options }) => {
        const value = getValue(choiceName);
        if (value !== null) {
            return findOptionLabel(options, value);
        }
        return choiceName === "dateOrder" && !mapping.isDateOrderRelevant
            ? "Automatic"
            : "Not chosen";
    };

    return (
        <>
            <ListCard>
                {FORMATS.filter(
                    ({ choiceName }) => mapping.target === "sales" || choiceName !== "dateOrder",
                ).map(format => (
                    <ListRow
                        key={format.choiceName}
                        title={format.title}
                        value={formatValue(format)}
                        onPress={() => setOpenFormat(format)}
                    />
                ))}
            </ListCard>
            {openFormat && (
                <OptionSheet
                    title={openFormat.title}
                    options={openFormat.options}
                    value={getValue(openFormat.choiceName)}
                    onSelect={option => flow.choose({ [openFormat.choiceName]: option.value })}
                    onClose={() => setOpenFormat(null)}
                />
            )}
        </>
    );
};
