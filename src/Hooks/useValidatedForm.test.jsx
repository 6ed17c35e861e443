import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "../Components/Button";
import { ControlledField } from "../Components/Fields/ControlledField";
import { SubmitErrorBanner } from "../Components/Fields/SubmitErrorBanner";
import { UserFacingError } from "../Domain/errors";
import { useValidatedForm } from "./useValidatedForm";

const NameForm = ({ onSubmit }) => {
    const form = useValidatedForm({
        defaultValues: { name: "" },
        validate: ({ name }) => (name ? {} : { name: "Enter a name" }),
        fieldsByErrorCode: { "duplicate-name": "name" },
        onSubmit,
    });
    return (
        <>
            <ControlledField form={form} name="name" label="Name" />
            <SubmitErrorBanner error={form.submitError} />
            <Button label="Save" onPress={form.submit} />
        </>
    );
};

const submitName = async (name, onSubmit, pressCount = 1) => {
    render(<NameForm onSubmit={onSubmit} />);
    await act(async () => fireEvent.changeText(screen.getByLabelText("Name"), name));
    await act(async () => {
        for (let index = 0; index < pressCount; index += 1) {
            fireEvent.press(screen.getByRole("button", { name: "Save" }));
        }
    });
};

test("an invalid value shows its error and is not submitted", async () => {
    const onSubmit = jest.fn();
    await submitName("", onSubmit);

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name");
    expect(onSubmit).not.toHaveBeenCalled();
});

test("a double tap submits once", async () => {
    const onSubmit = jest.fn();
    await submitName("Mug", onSubmit, 2);

    expect(onSubmit.mock.calls).toEqual([[{ name: "Mug" }, undefined]]);
});

test("a failed save shows its cause and keeps the draft", async () => {
    await submitName("Mug", () => Promise.reject(new Error("database or disk is full")));

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mug");
});

test("a failure with a mapped code shows at its field", async () => {
    await submitName("Mug", () => Promise.reject(new UserFacingError("duplicate-name", "Taken")));

    expect(screen.getByRole("alert")).toHaveTextContent("Taken");
    expect(screen.queryByText("Could not save")).toBeNull();
});
