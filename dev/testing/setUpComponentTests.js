import { configure } from "@testing-library/react-native";

// React Native loads its modules during the first render, which is slow with a cold Babel cache.
configure({ asyncUtilTimeout: 20000 });
