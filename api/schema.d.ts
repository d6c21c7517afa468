// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read the photos, PDF or text of a newsletter into candidate events */
        post: operations["readSheet"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report that this instance accepts requests */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ReadResponse: {
            candidates: components["schemas"]["Candidate"][];
            otherDates: components["schemas"]["OtherDate"][];
            /** @description The sheet's heading. */
            title: string | null;
            /** @description All pages of the upload, read or not. */
            pageCount: number;
            pages: components["schemas"]["Page"][];
        };
        Candidate: {
            /**
             * Format: date
             * @description Null when absent or impossible.
             */
            date: string | null;
            title: string;
            /** @description Best first. */
            titleSuggestions: string[];
            items: string[];
            /** @description Best first. */
            itemSuggestions: string[];
            confidence: number;
            startTime: string | null;
            endTime: string | null;
            /** @description The 下校, 降園 or お迎え time. */
            dismissalTime: string | null;
            note: string | null;
            /** @enum {string} */
            kind: "event" | "deadline" | "rainDate";
            /** @description The grades or classes that the row is clearly for, one each. */
            audience: string[];
            warnings: ("weekdayMismatch" | "pastDate" | "uncertainYear" | "rangeTruncated" | "cancelled")[];
            source: components["schemas"]["Source"];
        };
        Source: {
            /** @description An index into `pages`. */
            pageIndex: number;
            text: string;
            /** @description In fractions of the page as displayed: after its EXIF orientation, before quarterTurnCount. */
            boundingBox: {
                x: number;
                y: number;
                width: number;
                height: number;
            } | null;
        };
        /** @description A printed future date that is not a candidate. */
        OtherDate: {
            /** Format: date */
            date: string;
            source: components["schemas"]["Source"];
        };
        Page: {
            /** @description Clockwise turns that make the page upright. */
            quarterTurnCount: number;
            lines: components["schemas"]["Line"][];
            /** @description The rendered page, only for a PDF. */
            jpegBase64: string | null;
        };
        Line: {
            /** @description Joined without a separator, the line. */
            words: string[];
            /** @description In fractions of the page as displayed: after its EXIF orientation, before quarterTurnCount. */
            boundingBox: {
                x: number;
                y: number;
                width: number;
                height: number;
            } | null;
        };
        Problem: {
            title: string;
            status: number;
            /** @enum {string} */
            code: "invalidField" | "malformedUpload" | "emptyImage" | "undecodableImage" | "emptyPdf" | "undecodablePdf" | "encryptedPdf" | "emptyText" | "notFound" | "uploadStalled" | "requestTooLarge" | "tooManyPages" | "pageTooLarge" | "tooManyPixels" | "pdfTooLarge" | "pdfTooComplex" | "textTooLong" | "tooManyCandidates" | "notJpeg" | "notPdf" | "clientQuotaExceeded" | "globalQuotaExceeded" | "queueFull" | "providerRefused" | "providerRateLimited" | "providerOverloaded" | "internalError" | "providerAuthenticationFailed" | "providerOutputTruncated" | "providerOutputInvalid" | "providerFailed" | "databaseUnavailable" | "deadlineExceeded";
            detail: string;
            /** Format: uuid */
            requestId: string;
        };
        /** @description Has exactly one of `pages`, `pdf` and `text`. */
        ReadRequest: {
            pages?: string[];
            /**
             * Format: binary
             * @description A PDF of at most 20971520 bytes. Up to 4 of its pages are read.
             */
            pdf?: string;
            /** @description The index of the first page of `pdf` to read; 0 by default. */
            firstPageIndex?: string;
            /** @description At most 10000 code points; CRLF counts as one. */
            text?: string;
            /**
             * Format: date
             * @description The device's local date.
             */
            scanDate: string;
            /**
             * @description The device's IANA time zone.
             * @example Asia/Tokyo
             */
            timeZone: string;
        };
        Health: {
            /** @enum {string} */
            status: "ok";
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    readSheet: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ReadRequest"];
            };
        };
        responses: {
            /** @description The candidates in date order; empty when the sheet lists no event. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReadResponse"];
                };
            };
            /** @description `invalidField`: A field is missing, unknown or invalid. `malformedUpload`: The body is not valid multipart/form-data. `emptyImage`: A page is an empty file. `undecodableImage`: A page is truncated or corrupt. `emptyPdf`: The PDF is an empty file or has no pages. `undecodablePdf`: The PDF is truncated or corrupt. `encryptedPdf`: The PDF needs a password. `emptyText`: The text is blank. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description `uploadStalled`: The upload stalled or is too slow. */
            408: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description `requestTooLarge`: The request body has too many bytes. `tooManyPages`: The request has too many pages. `pageTooLarge`: A page has too many bytes. `tooManyPixels`: A page has too many pixels. `pdfTooLarge`: The PDF has too many bytes. `pdfTooComplex`: The PDF takes too much time or memory to render. `textTooLong`: The text has too many characters. `tooManyCandidates`: The pages hold too many events. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description `notJpeg`: A page is not a JPEG. `notPdf`: The file is not a PDF. */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description `clientQuotaExceeded`: The client's read quota is used up. `globalQuotaExceeded`: The daily page cap is used up. `queueFull`: The server is at capacity. `providerRefused`: The provider declined to read the pages. `providerRateLimited`: The provider's rate limit was reached. `providerOverloaded`: The provider is overloaded. */
            429: {
                headers: {
                    /** @description Seconds to wait before the next attempt. */
                    "Retry-After": number;
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description `internalError`: The server failed unexpectedly. */
            500: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description `providerAuthenticationFailed`: The provider rejected the API key. `providerOutputTruncated`: The provider's output was truncated. `providerOutputInvalid`: The provider's output was invalid. `providerFailed`: The provider request failed. */
            502: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description `databaseUnavailable`: The quota database is unavailable. */
            503: {
                headers: {
                    /** @description Seconds to wait before the next attempt. */
                    "Retry-After": number;
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description `deadlineExceeded`: The read did not finish in time. */
            504: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The instance is running. The database is not checked. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
        };
    };
}
