export const EngineHost = () => null;
