import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { VirtualList } from "./VirtualList";

// FlashList renders again in an animation frame, which would run outside `act`.
jest.useFakeTimers();

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 400, height: 100 } } };

const createList = names => (
    <VirtualList
        data={names}
        keyExtractor={name => name}
        renderItem={({ item }) => <Text>{item}</Text>}
    />
);

const getLayoutHandler = element => element.props.onLayout ?? getLayoutHandler(element.parent);

test.each([
    ["removed", ["Mug"]],
    ["moved to a lower index", ["Vase"]],
    ["removed with all others", []],
])("survives a late layout event of a row that was %s", (description, names) => {
    render(createList(["Mug", "Bowl", "Vase"]));
    const handleLayout = getLayoutHandler(screen.getByText("Vase"));

    screen.rerender(createList(names));

    expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
});
