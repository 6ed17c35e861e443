import { useState } from "react";
import { Button } from "../../Components/Button";
import { ListCard } from "../../Components/Card";
import { Header } from "../../Components/Header";
import { ListRow } from "../../Components/ListRow";
import { Screen } from "../../Components/Screen";
import { Section } from "../../Components/Section";
import { EmptyState } from "../../Components/States/EmptyState";
import { QueryState } from "../../Components/States/QueryState";
import { InitialTile } from "../../Components/Tile";
import { useChannelFees } from "../../Hooks/useChannelFees";
import { useFormatters } from "../../Hooks/useFormatters";
import { ChannelFeeSheet } from "./ChannelFeeSheet";

const NEW_CHANNEL = { id: null, name: "", feePercent: "", feeFixed: "" };

export const ChannelFeesScreen = ({ navigation }) => {
    const { formatFeePreset } = useFormatters();
    const channelsQuery = useChannelFees();
    const [editedChannel, setEditedChannel] = useState(null);
    const addButton = (
        <Button label="Add channel" icon="plus" onPress={() => setEditedChannel(NEW_CHANNEL)} />
    );

    const emptyState = (
        <EmptyState
            icon="percent"
            tone="accent"
            title="No channel fees yet"
            message="Enter what a marketplace or card reader charges once, and each new sale works out its fees."
        >
            {addButton}
        </EmptyState>
    );

    return (
        <Screen
            header={<Header title="Channel fees" onBack={navigation.goBack} />}
            footer={channelsQuery.data?.length > 0 && addButton}
        >
            <QueryState
                query={channelsQuery}
                errorTitle="Could not load your channels"
                empty={emptyState}
            >
                {channels => (
                    <Section
                        title="Fee on each sale"
                        note="Choosing a channel for a new sale fills in its fees. Past sales keep their own."
                    >
                        <ListCard>
                            {channels.map(channel => (
                                <ListRow
                                    key={channel.id}
                                    left={<InitialTile name={channel.name} />}
                                    title={channel.name}
                                    value={formatFeePreset(channel)}
                                    onPress={() => setEditedChannel(channel)}
                                />
                            ))}
                        </ListCard>
                    </Section>
                )}
            </QueryState>
            {editedChannel && (
                <ChannelFeeSheet
                    channel={editedChannel}
                    otherChannels={channelsQuery.data.filter(({ id }) => id !== editedChannel.id)}
                    onClose={() => setEditedChannel(null)}
                />
            )}
        </Screen>
    );
};
