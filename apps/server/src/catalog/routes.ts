import { defineRoute } from "../http/route.ts";
import { getCatalogItemByCode, getCatalogPage } from "./catalog-items.ts";
import {
  barcodeParamsSchema,
  catalogItemSchema,
  catalogPageQuerySchema,
  catalogPageSchema,
  catalogSearchPageSchema,
  catalogSearchQuerySchema,
  catalogVersionSchema,
} from "./schemas.ts";
import { searchCatalog } from "./search.ts";
import { getCatalogVersion } from "./version.ts";

export const catalogRoutes = [
  defineRoute({
    operationId: "searchCatalog",
    summary: "Search by word prefixes in any order; an exact item number or barcode comes first",
    method: "get",
    path: "/catalog",
    access: "user",
    query: catalogSearchQuerySchema,
    responses: { 200: catalogSearchPageSchema },
    async handleRequest({ query }, { database }) {
      return { status: 200, body: await searchCatalog(database, query.q, query.cursor) };
    },
  }),

  defineRoute({
    operationId: "getCatalogItemByCode",
    summary: "Look up an item by barcode, product key or item number",
    method: "get",
    path: "/catalog/barcode/{code}",
    access: "user",
    params: barcodeParamsSchema,
    responses: { 200: catalogItemSchema },
    errors: ["not_found"],
    async handleRequest({ params }, { database }) {
      return { status: 200, body: await getCatalogItemByCode(database, params.code) };
    },
  }),

  defineRoute({
    operationId: "getCatalogVersion",
    summary: "Get the catalog's version, which rises when an import changes the catalog",
    method: "get",
    path: "/catalog/version",
    access: "user",
    responses: { 200: catalogVersionSchema },
    async handleRequest(_input, { database }) {
      return { status: 200, body: await getCatalogVersion(database) };
    },
  }),

  defineRoute({
    operationId: "getCatalogPage",
    summary: "Download the catalog for offline use, 2,000 items a page",
    method: "get",
    path: "/catalog/pages",
    access: "user",
    query: catalogPageQuerySchema,
    responses: { 200: catalogPageSchema },
    async handleRequest({ query }, { database }) {
      return { status: 200, body: await getCatalogPage(database, query.cursor) };
    },
  }),
];
