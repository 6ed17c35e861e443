import { useState } from "react";
import { ListRow } from "../../Components/ListRow";

/** A `ListRow` that mounts `renderSheet(closeSheet)` when pressed. */
export const SheetRow = ({ renderSheet, ...rowProps }) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow onPress={() => setIsOpen(true)} {...rowProps} />
            {isOpen && renderSheet(() => setIsOpen(false))}
        </>
    );
};
