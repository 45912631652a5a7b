export const PremiumScreen = () => null;
