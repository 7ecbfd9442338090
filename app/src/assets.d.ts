declare module '*.otf' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  export { default } from '*.otf';
}

declare module '*.woff2' {
  export { default } from '*.otf';
}
