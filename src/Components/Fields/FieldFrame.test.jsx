import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { FieldFrame } from "./FieldFrame";

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announce.mockClear());

test("VoiceOver reads an error once, with its field's label", () => {
    const { rerender } = render(<FieldFrame label="Fees" error="Enter a number" />);

    rerender(<FieldFrame label="Fees" labelDetail="6.5%" error="Enter a number" />);

    expect(announce.mock.calls).toEqual([["Fees, Enter a number", { queue: true }]]);
});

test("VoiceOver is not interrupted by a hint", () => {
    render(<FieldFrame label="Fees" hint="Optional" />);

    expect(announce).not.toHaveBeenCalled();
});
