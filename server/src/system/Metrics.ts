import { Gauge, Histogram, Registry } from 'prom-client';

/** What this process measures about itself. */
export class Metrics {
  readonly registry = new Registry();

  readonly #requestDurations = new Histogram({
    name: 'sagitta_http_request_duration_seconds',
    help: 'Duration of requests, by route pattern and status',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 30],
    registers: [this.registry],
  });

  recordRequest(route: string, status: number, seconds: number): void {
    this.#requestDurations.observe({ route, status }, seconds);
  }

  /** `getValue` is called at each scrape. */
  addGauge(name: string, help: string, getValue: () => number): void {
    new Gauge({
      name: `sagitta_${name}`,
      help,
      registers: [this.registry],
      collect() {
        this.set(getValue());
      },
    });
  }
}
