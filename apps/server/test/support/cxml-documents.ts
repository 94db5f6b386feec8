import { randomUUID } from "node:crypto";

export const SHARED_SECRET = "test-shared-secret-0123456789";

export function buildResponse(statusCode: number, detail = ""): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<cXML payloadID="${randomUUID()}@supplier" timestamp="2027-01-11T10:00:00-06:00">
  <Response><Status code="${statusCode}" text="Status text">${detail}</Status></Response>
</cXML>`;
}

export interface ConfirmationOptions {
  type?: string;
  noticeDate?: string;
  operation?: string;
  version?: number;
  confirmId?: string;
  /** Inserted as markup. */
  comment?: string;
  /** Maps lineNumber to the types of its ConfirmationStatus elements. */
  lines?: Record<number, string[]>;
  /** Maps lineNumber to the comment of its ConfirmationStatus elements. */
  lineComments?: Record<string, string>;
  payloadId?: string;
  sharedSecret?: string;
  encoding?: string;
  doctype?: string;
}

function buildConfirmationItem(lineNumber: string, types: string[], comment = ""): string {
  const unit = "<UnitOfMeasure>BX</UnitOfMeasure>";
  const statuses = types.map(
    (type) =>
      `<ConfirmationStatus quantity="1" type="${type}">${unit}<Comments>${comment}</Comments></ConfirmationStatus>`,
  );
  return `<ConfirmationItem lineNumber="${lineNumber}" quantity="${types.length}">${unit}${statuses.join("")}</ConfirmationItem>`;
}

export function buildConfirmation(orderId: string, options: ConfirmationOptions = {}): string {
  const {
    type = "accept",
    noticeDate = "2027-01-11T10:00:00-06:00",
    operation = "new",
    version = 1,
    confirmId = "WEB-1001",
    comment = "",
    lines = {},
    lineComments = {},
    payloadId = `${orderId}@orders.parline`,
    sharedSecret = SHARED_SECRET,
    encoding = "UTF-8",
    doctype = 'SYSTEM "Fulfill.dtd"',
  } = options;
  const items = Object.entries(lines).map(([lineNumber, types]) =>
    buildConfirmationItem(lineNumber, types, lineComments[lineNumber]),
  );
  return `<?xml version="1.0" encoding="${encoding}"?>
<!DOCTYPE cXML ${doctype}>
<cXML payloadID="${randomUUID()}@supplier" timestamp="${noticeDate}">
  <Header>
    <From><Credential domain="NetworkID"><Identity>supplier</Identity></Credential></From>
    <To><Credential domain="NetworkID"><Identity>C-1001</Identity></Credential></To>
    <Sender>
      <Credential domain="NetworkID">
        <Identity>supplier</Identity><SharedSecret>${sharedSecret}</SharedSecret>
      </Credential>
      <UserAgent>Storefront</UserAgent>
    </Sender>
  </Header>
  <Request>
    <ConfirmationRequest>
      <ConfirmationHeader type="${type}" noticeDate="${noticeDate}" confirmID="${confirmId}"
          operation="${operation}" version="${version}">
        <Comments>${comment}</Comments>
      </ConfirmationHeader>
      <OrderReference orderID="${orderId}"><DocumentReference payloadID="${payloadId}"/></OrderReference>
      ${items.join("")}
    </ConfirmationRequest>
  </Request>
</cXML>`;
}
