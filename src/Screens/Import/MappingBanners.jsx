import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../Components/Banner";
import { formatCount } from "../../Domain/text";
import { useFormatters } from "../../Hooks/useFormatters";

/** Says how the columns were matched. */
export const RecognitionBanner = ({ table, mapping }) => {
    const rowCountText = formatCount(table.rows.length, "row");
    if (mapping.missingRoles.length > 0) {
        const needs =
            mapping.target === "items"
                ? "An item needs a name"
                : "A sale needs a date, an item and a price";
        return <Banner variant="warning" title="Some columns need matching" message={needs} />;
    }
    if (mapping.isRecognized) {
        return (
            <Banner
                variant="success"
                title={`This is ${mapping.layout.name}`}
                message={`${rowCountText} · columns matched for you`}
            />
        );
    }
    return mapping.isRemembered ? (
        <Banner
            variant="success"
            title="You’ve imported this layout before"
            message={`${rowCountText} · columns matched as last time`}
        />
    ) : (
        <Banner title="Check the columns" message={`${rowCountText} · matched by their names`} />
    );
};

/** Says what stands in for fees when the file has none. */
export const FeeEstimateBanner = ({ mapping }) => {
    const navigation = useNavigation();
    const { formatFeePreset } = useFormatters();
    const { channel } = mapping.layout;
    if (!mapping.estimatesFees || (!channel && !mapping.columnMap.channel?.length)) {
        return null;
    }
    const preset = channel && mapping.findFeePreset(channel);
    const action = { onAction: () => navigation.navigate("ChannelFees") };
    if (channel && !preset) {
        return (
            <Banner
                variant="warning"
                title="This file has no fees"
                message={`Set your ${channel} fees to estimate them`}
                actionLabel="Set fees"
                {...action}
            />
        );
    }
    return (
        <Banner
            icon="percent"
            title="Fees are an estimate"
            message={
                preset
                    ? `${formatFeePreset(preset)} an order, from your ${channel} fees`
                    : "Each sale uses its channel’s fees, if you’ve set them"
            }
            actionLabel="Change"
            {...action}
        />
    );
};
