// Metro turns an imported image into an asset id.
declare module "*.jpg" {
  const assetId: number;
  export default assetId;
}
