import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../../Components/Banner";
import { useReportMail } from "../../../Hooks/useReportMail";
import { describeObstacle } from "./reportMailMessages";

/** The home screen's banner for a monthly email that cannot go out without the seller. */
export const ReportMailNotice = () => {
    const navigation = useNavigation();
    const mail = useReportMail();
    const obstacle = mail.isHidden ? null : describeObstacle(mail);
    return obstacle?.isUrgent ? (
        <Banner
            variant={obstacle.variant}
            icon="mail"
            title={obstacle.title}
            message="Your monthly email is waiting"
            actionLabel="Review"
            onAction={() => navigation.navigate("ReportMail")}
        />
    ) : null;
};
