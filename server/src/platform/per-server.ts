import type { Services } from './services';

/** Something that each running server makes on first use and keeps in memory. */
export function perServer<Value extends object>(
  create: (services: Services) => Value,
): (services: Services) => Value {
  const values = new WeakMap<Services, Value>();
  return services => {
    let value = values.get(services);
    if (!value) values.set(services, (value = create(services)));
    return value;
  };
}
