declare module "*.wav" {
  const url: string;
  export default url;
}

declare module "react-native-keep-awake" {
  const KeepAwake: { activate(): void; deactivate(): void };
  export default KeepAwake;
}

declare module "intl-pluralrules";
