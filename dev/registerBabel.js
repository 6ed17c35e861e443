// Lets Node scripts load the app's modules through the project's Babel configuration.
require("@babel/register")({ extensions: [".js", ".jsx"] });
