import { customType } from 'drizzle-orm/pg-core';

/** A timestamp that the code sees as an ISO 8601 string. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
