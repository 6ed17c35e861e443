import featherUrl from "../../node_modules/@react-native-vector-icons/feather/fonts/Feather.ttf?url";
import boldUrl from "../../assets/fonts/Poppins-Bold.ttf?url";
import mediumUrl from "../../assets/fonts/Poppins-Medium.ttf?url";
import regularUrl from "../../assets/fonts/Poppins-Regular.ttf?url";
import semiBoldUrl from "../../assets/fonts/Poppins-SemiBold.ttf?url";

const URLS_BY_FAMILY = {
    Feather: featherUrl,
    "Poppins-Regular": regularUrl,
    "Poppins-Medium": mediumUrl,
    "Poppins-SemiBold": semiBoldUrl,
    "Poppins-Bold": boldUrl,
};

export const loadFonts = () =>
    Promise.all(
        Object.entries(URLS_BY_FAMILY).map(async ([family, url]) => {
            document.fonts.add(await new FontFace(family, `url(${url})`).load());
        }),
    );
