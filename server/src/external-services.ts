import type { ReceiptVerifier } from './billing/receipt-verifier.js';
import { RejectingReceiptVerifier } from './billing/rejecting-receipt-verifier.js';
import { GoogleTileSource } from './map/google/google-tile-source.js';
import type { TileSource } from './map/tile-source.js';
import { UnconfiguredTileSource } from './map/unconfigured-tile-source.js';
import type { Settings } from './settings/settings.js';

/** The third-party services that an entry point passes to `createApplication`. */
export type ExternalServices = {
  receiptVerifier: ReceiptVerifier;
  tileSource: TileSource;
};

export const createExternalServices = ({ googleMapsApiKey }: Settings): ExternalServices => ({
  receiptVerifier: new RejectingReceiptVerifier(),
  tileSource: googleMapsApiKey ? new GoogleTileSource({ apiKey: googleMapsApiKey }) : new UnconfiguredTileSource(),
});
