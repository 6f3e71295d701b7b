export function isLoopback(host: string): boolean {
  return /^(localhost|127\.[\d.]+|\[?::1]?)$/.test(host);
}
