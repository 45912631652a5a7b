export const RatingsCard = () => null;
