import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

/** One choice of a picker. `option` is `{label, description?, detail?, icon?, tone?}`. */
export const OptionRow = ({ option, isSelected, onPress }) => (
    <ListRow
        role="radio"
        aria-checked={isSelected}
        icon={option.icon}
        tone={option.tone}
        title={option.label}
        titleTone={isSelected ? "primary" : "text"}
        titleLineCount={2}
        subtitle={option.description}
        value={option.detail}
        right={isSelected && <Icon name="check" tone="primary" />}
        hasChevron={false}
        onPress={onPress}
    />
);
