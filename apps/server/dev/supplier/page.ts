import escapeHtml from "escape-html";

import type { ReceivedReport } from "./fake-erp.ts";
import { APPROVAL_THRESHOLD } from "./fake-storefront.ts";
import type { ReceivedOrder } from "./received-order.ts";

const STATUS_LABELS = { pending: "Needs approval", approved: "Approved", rejected: "Rejected" };

function renderLine(line: ReceivedOrder["lines"][number]): string {
  return `<tr>
    <td>${escapeHtml(line.description)} <code>${escapeHtml(line.itemNumber)}</code></td>
    <td>${escapeHtml(`${line.quantity} ${line.unitOfMeasure}`)}</td>
    <td>${escapeHtml(line.unitPrice)}</td>
  </tr>`;
}

function renderActions(order: ReceivedOrder): string {
  const orderPath = `/orders/${encodeURIComponent(order.reference)}`;
  return `<form method="post">
    <button formaction="${orderPath}/reject">Reject</button>
    <button formaction="${orderPath}/approve" class="primary">Approve</button>
  </form>`;
}

function renderOrder(order: ReceivedOrder): string {
  const details = [order.reference, order.accountName, order.buyerName];
  if (order.purchaseOrderNumber) details.push(`Purchase order ${order.purchaseOrderNumber}`);
  return `<article>
    <header>
      <div><h3>${escapeHtml(order.closetName)}</h3><p>${escapeHtml(details.join(" · "))}</p></div>
      <span class="chip ${order.status}">${STATUS_LABELS[order.status]}</span>
    </header>
    <table>
      <thead><tr><th>Item</th><th>Quantity</th><th>Unit price</th></tr></thead>
      <tbody>${order.lines.map(renderLine).join("")}</tbody>
    </table>
    <footer>
      <strong>${escapeHtml(`${order.total} ${order.currency}`)}</strong>
      ${order.status === "pending" ? renderActions(order) : ""}
    </footer>
  </article>`;
}

function renderReport(report: ReceivedReport): string {
  const details = `${report.erpCustomerCode} · ${report.receivedAt.toLocaleString("en-US")}`;
  return `<article>
    <header>
      <div><h3>${escapeHtml(report.closetName)}</h3><p>${escapeHtml(details)}</p></div>
      <span class="chip">${report.lineCount} counted</span>
    </header>
  </article>`;
}

function renderSection(title: string, articles: string[], emptyText: string): string {
  const content = articles.join("") || `<p class="empty">${emptyText}</p>`;
  return `<section><h2>${title}</h2>${content}</section>`;
}

export function renderPage(orders: ReceivedOrder[], reports: ReceivedReport[]): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Development storefront</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/page.css">
  </head>
  <body>
    <main>
      <h1>Development storefront</h1>
      <p>Orders above ${APPROVAL_THRESHOLD} wait here for approval. Smaller ones are approved automatically.</p>
      ${renderSection("Orders", orders.map(renderOrder), "No orders yet. Place one in the app as an admin, then reload this page.")}
      ${renderSection("Counts reported to the ERP", reports.map(renderReport), "No counts yet. Submit one in the app, then reload this page.")}
    </main>
  </body>
</html>`;
}
