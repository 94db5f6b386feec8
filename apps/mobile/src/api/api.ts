import type {
  AuthSession,
  CatalogItem,
  CatalogPage,
  CatalogVersion,
  ClosetItem,
  ClosetItemBatchEntry,
  ClosetItemList,
  ClosetList,
  ItemHistory,
  LinkItemRequest,
  Order,
  OrderedItem,
  PlaceOrderRequest,
  SetPasswordRequest,
  SignInRequest,
  SubmitCountRequest,
  SubmitCountResult,
  SubmittedCount,
  UpdateParLevelsRequest,
} from "@/api/generated/model";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The Parline server. Every method rejects with an `ApiError` or a `NetworkError`. */
export interface Api {
  signIn(request: SignInRequest): Promise<AuthSession>;
  signOut(refreshToken: string): Promise<void>;
  setPassword(request: SetPasswordRequest): Promise<void>;

  /** Resolves to `cachedList`, without transferring it again, if it is still current. */
  listClosets(cachedList?: ClosetList): Promise<ClosetList>;
  listClosetItems(closetId: string): Promise<ClosetItemList>;
  listClosetItemBatch(closetIds: string[]): Promise<ClosetItemBatchEntry[]>;
  saveSequence(closetId: string, closetItemIds: string[]): Promise<void>;
  linkItem(closetId: string, request: LinkItemRequest): Promise<ClosetItem>;
  updateParLevels(closetItemId: string, levels: UpdateParLevelsRequest): Promise<ClosetItem>;
  unlinkItem(closetItemId: string): Promise<void>;

  /** The implementation adds `sentAt` at each HTTP attempt. */
  submitCount(request: Omit<SubmitCountRequest, "sentAt">): Promise<SubmitCountResult>;
  listCounts(closetId: string, cursor?: string): Promise<Page<SubmittedCount>>;
  listItemHistory(closetId: string): Promise<ItemHistory[]>;

  /** Resolves to `null` if no item has this barcode, product key or item number. */
  findCatalogItem(code: string): Promise<CatalogItem | null>;
  searchCatalog(query: string): Promise<Page<CatalogItem>>;
  getCatalogVersion(): Promise<CatalogVersion>;
  getCatalogPage(cursor?: string): Promise<CatalogPage>;

  placeOrder(request: PlaceOrderRequest): Promise<Order>;
  getOrder(orderId: string): Promise<Order>;
  listOrders(closetId?: string, cursor?: string): Promise<Page<Order>>;
  listOrderedItems(closetId: string): Promise<OrderedItem[]>;
}

/** Holds one user's tokens. An `Api` is bound to one store, so it cannot act as another user. */
export interface TokenStore {
  getTokens(): Pick<AuthSession, "accessToken" | "refreshToken">;
  saveAuthSession(authSession: AuthSession): Promise<void>;
  /** Called when the server refuses the refresh token. */
  expireAuthSession(): Promise<void>;
}

/** Omitted before sign-in, when only the routes that need no token are called. */
export interface ApiContext {
  tokenStore: TokenStore;
  /** Called after each request with whether the server responded. */
  setServerReachable(isServerReachable: boolean): void;
}
