import { execa } from "execa"
import { readFile } from "node:fs/promises"
import { join } from "node:path"

export interface Certificate {
  certificatePath: string
  keyPath: string
  pem: string
}

/** Writes a self-signed certificate for 127.0.0.1 and its key into `directory`. */
export async function createCertificate(
  directory: string,
): Promise<Certificate> {
  const certificatePath = join(directory, "certificate.pem")
  const keyPath = join(directory, "key.pem")
  await execa`openssl req -x509 -newkey rsa:2048 -nodes -days 1
    -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1
    -out ${certificatePath} -keyout ${keyPath}`
  const pem = await readFile(certificatePath, "utf8")
  return { certificatePath, keyPath, pem }
}
