import type { CredentialStore } from "@/lib/services/storage.types";

export class InMemoryCredentialStore implements CredentialStore {
  private credentialsJson: string | null = null;

  readCredentials = async (): Promise<string | null> => this.credentialsJson;

  writeCredentials = async (credentialsJson: string): Promise<void> => {
    this.credentialsJson = credentialsJson;
  };

  deleteCredentials = async (): Promise<void> => {
    this.credentialsJson = null;
  };
}
