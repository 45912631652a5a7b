export const HeadToHeadScreen = () => null;
