import { useNavigation } from "@react-navigation/native";
import { Button } from "./Button";

/** The two ways to fill an empty list, as the children of an `EmptyState`. */
export const AddOrImportButtons = ({ addLabel, onAdd }) => {
    const navigation = useNavigation();
    return (
        <>
            <Button label={addLabel} icon="plus" onPress={onAdd} />
            <Button
                label="Import"
                icon="download"
                variant="tinted"
                onPress={() => navigation.navigate("Import")}
            />
        </>
    );
};
