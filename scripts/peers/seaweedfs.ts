import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { findWeed } from './install.ts';
import { freePorts, LOOPBACK, until } from './loopback.ts';

const BUCKET = 'kvadrat';
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);

/** A throwaway S3-compatible store on loopback, which checks signatures. */
export class SeaweedFs implements AsyncDisposable {
  readonly #folder = mkdtempSync(join(tmpdir(), 'kvadrat-seaweedfs-'));
  readonly #secret = randomUUID();
  readonly #ports: number[];
  readonly #process: ChildProcess;
  readonly #kill = (): boolean => this.#process.kill('SIGKILL');

  private constructor(ports: number[]) {
    this.#ports = ports;
    const credentials = [{ accessKey: 'kvadrat', secretKey: this.#secret }];
    const identities = [{ name: 'kvadrat', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
    writeFileSync(join(this.#folder, 's3.json'), JSON.stringify({ identities }));
    const flags = [
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index] ?? 0}`),
      ...[`-ip=${LOOPBACK}`, `-ip.bind=${LOOPBACK}`, '-master.telemetry=false', '-s3.port.iceberg=0'],
      ...['-s3', '-s3.config=s3.json', '-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock', '-dir=.'],
      ...['-master.volumeSizeLimitMB=256', '-volume.max=32', '-volume.minFreeSpace=100MiB'],
    ];
    this.#process = spawn(findWeed() ?? 'weed', ['server', ...flags], { cwd: this.#folder, stdio: 'ignore' });
    process.once('exit', this.#kill);
  }

  static async start(): Promise<SeaweedFs> {
    const store = new SeaweedFs(await freePorts(PORT_FLAGS.length));
    const s3 = new S3Client({
      endpoint: `http://${LOOPBACK}:${store.port}`,
      region: 'us-east-1',
      forcePathStyle: true,
      credentials: { accessKeyId: 'kvadrat', secretAccessKey: store.#secret },
    });
    const create = new CreateBucketCommand({ Bucket: BUCKET });
    const write = new PutObjectCommand({ Bucket: BUCKET, Key: 'ready', Body: Buffer.alloc(100_000) });
    await until('bucket', () => s3.send(create).catch(() => undefined));
    // The first write passes at once, but the next ones wait for more volumes.
    for (let count = 0; count < 3; count++) await until('writable bucket', () => s3.send(write).catch(() => undefined));
    s3.destroy();
    return store;
  }

  get port(): number {
    return this.#ports[0] ?? 0;
  }

  /** The `S3_URL` of a new, empty prefix in the bucket. */
  createUrl(): string {
    return `http://kvadrat:${this.#secret}@${LOOPBACK}:${this.port}/${BUCKET}/${randomUUID()}`;
  }

  async [Symbol.asyncDispose](): Promise<void> {
    process.off('exit', this.#kill);
    if (this.#kill()) await once(this.#process, 'exit');
    rmSync(this.#folder, { recursive: true, force: true });
  }
}
