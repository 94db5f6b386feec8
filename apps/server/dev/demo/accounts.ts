import type { accounts } from "../../src/db/schema/accounts.ts";
import { type DemoCloset, HARBOR_CLOSETS, LAKESIDE_CLOSETS } from "./closets.ts";

interface DemoUser {
  email: string;
  displayName: string;
}

export interface DemoAccount {
  account: typeof accounts.$inferInsert;
  counter: DemoUser;
  admin: DemoUser;
  closets: DemoCloset[];
}

export const LAKESIDE: DemoAccount = {
  account: {
    erpCustomerCode: "C-10482",
    name: "Lakeside Clinic",
    timeZone: "America/Chicago",
    street: "1200 Shoreline Drive",
    city: "Madison",
    state: "WI",
    postalCode: "53703",
    country: "US",
  },
  counter: { email: "counter@lakeside.example", displayName: "Maya Ortiz" },
  admin: { email: "admin@lakeside.example", displayName: "Dana Whitfield" },
  closets: LAKESIDE_CLOSETS,
};

export const HARBOR: DemoAccount = {
  account: {
    erpCustomerCode: "C-20917",
    name: "Harbor Dental",
    timeZone: "America/New_York",
    street: "48 Wharf Street, Suite 200",
    city: "Portland",
    state: "ME",
    postalCode: "04101",
    country: "US",
  },
  counter: { email: "counter@harbor.example", displayName: "Leo Brandt" },
  admin: { email: "admin@harbor.example", displayName: "Priya Nair" },
  closets: HARBOR_CLOSETS,
};

export const NEW_SITE: DemoAccount = {
  account: {
    erpCustomerCode: "C-31005",
    name: "Northgate Family Care",
    timeZone: "America/Denver",
  },
  counter: { email: "counter@newsite.example", displayName: "Sam Okafor" },
  admin: { email: "admin@newsite.example", displayName: "Erin Walsh" },
  closets: [],
};
