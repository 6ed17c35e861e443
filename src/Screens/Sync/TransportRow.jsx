import { ListRow } from "../../Components/ListRow";
import { describeTransport } from "./syncMessages";
import { useAgeFormatter } from "./useAgeFormatter";

const TRANSPORT_ROWS = {
    server: { title: "Marginbook server", icon: "server", tone: "primary" },
    dropbox: { title: "Dropbox", icon: "box", tone: "accent" },
};

export const TransportRow = ({ transport, isOnline }) => {
    const formatAge = useAgeFormatter();
    const { text, tone } = describeTransport(transport, isOnline, formatAge);
    return <ListRow {...TRANSPORT_ROWS[transport.name]} subtitle={text} subtitleTone={tone} />;
};
