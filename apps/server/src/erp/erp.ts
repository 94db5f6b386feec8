export interface CountReportLine {
  catalogItemId: string;
  description: string;
  /** On hand, in `unitOfMeasure`. */
  quantity: number;
  unitOfMeasure: string;
}

export interface CountReport {
  sessionId: string;
  submittedAt: Date;
  erpCustomerCode: string;
  closet: { id: string; name: string };
  /** Counted lines only: an uncounted item is unknown, not zero. */
  lines: CountReportLine[];
}

export interface Erp {
  /** Rejects unless the ERP took the report. The same report may be sent more than once. */
  sendCountReport(report: CountReport): Promise<void>;
}
