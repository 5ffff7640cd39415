/** One database's images, by name. Contents are base64. */
export interface ImageFolder {
  read(name: string): Promise<string>;
  write(name: string, base64: string): Promise<void>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}
