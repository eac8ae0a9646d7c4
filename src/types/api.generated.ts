// Generated from server/openapi.yaml by `npm run generate:api`.

export interface paths {
    "/attachments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Store one file for a later message. An upload that stays unused for 7 days is deleted. */
        post: operations["attachments_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Needs no access token. It is not atomic, so a refusal can still commit a write. */
        post: operations["auth_forgot_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Needs no access token. It is not atomic, so a refusal can still commit a write. */
        post: operations["auth_login_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Revoke the sign-in of `refresh` or, without it, of the request's access token. */
        post: operations["auth_logout_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Needs no access token. It is not atomic, so a refusal can still commit a write. */
        post: operations["auth_refresh_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookmarks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The user's bookmarked products, archived ones included, latest bookmark first. */
        get: operations["bookmarks_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookmarks/{product_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        put: operations["bookmarks_update"];
        post?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        delete: operations["bookmarks_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The period's deliveries, and each meeting that falls in it in some time zone. */
        get: operations["calendar_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description With `since`, the later messages, oldest first. Without it, newest first. */
        get: operations["chat_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description One per visible company, newest message first, all on one page. */
        get: operations["conversations_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        get: operations["dashboard_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deletion-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        get: operations["deletion_requests_list"];
        put?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        post: operations["deletion_requests_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{push_token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        put: operations["devices_update"];
        post?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        delete: operations["devices_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/downloads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The user's download history, latest first. */
        get: operations["downloads_list"];
        put?: never;
        /** @description Record a completed download. A repeated `clientId` returns the stored row with 200. */
        post: operations["downloads_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/downloads/{download_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description Record "Download again": the row takes the current time and the source's details. */
        patch: operations["downloads_partial_update"];
        trace?: never;
    };
    "/downloads/withdrawn": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Every history row whose local copy must be deleted, without pagination. */
        get: operations["downloads_withdrawn_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{kind}/{file_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        get: operations["files_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Needs no access token. It is not atomic, so a refusal can still commit a write. */
        get: operations["health_live_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Needs no access token. It is not atomic, so a refusal can still commit a write. */
        get: operations["health_ready_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Newest reply first. A manager's list that includes `open` is longest waiting first. */
        get: operations["inquiries_list"];
        put?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        post: operations["inquiries_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inquiries/{inquiry_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        get: operations["inquiries_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inquiries/{inquiry_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        post: operations["inquiries_messages_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inquiries/{inquiry_id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Closes the inquiry. Any other change is 409 `invalid_status_transition`. */
        post: operations["inquiries_status_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inquiries/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        get: operations["inquiries_counts_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integration/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description List the orders that customers placed in the app, oldest first. */
        get: operations["integration_orders_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integration/orders/{number}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Create or update an order with its lines and shipments. An absent field is kept. */
        put: operations["integration_orders_update"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integration/orders/{number}/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Add a document. Sending it again returns the stored document with 200. */
        post: operations["integration_orders_documents_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integration/positions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Store the valid positions by carrier reference, and list the others. */
        post: operations["integration_positions_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        get: operations["me_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        patch: operations["me_partial_update"];
        trace?: never;
    };
    "/meetings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        get: operations["meetings_list"];
        put?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        post: operations["meetings_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        get: operations["meetings_retrieve"];
        put?: never;
        post?: never;
        /** @description Cancel the meeting. */
        delete: operations["meetings_destroy"];
        options?: never;
        head?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        patch: operations["meetings_partial_update"];
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The notifications that no device has acknowledged, newest first. */
        get: operations["notifications_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/ack": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        post: operations["notifications_ack_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Orders, newest first. `from` and `to` bound the order date, inclusively. */
        get: operations["orders_list"];
        put?: never;
        /** @description Place an order. A repeated `clientId` returns the stored order with 200. */
        post: operations["orders_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        get: operations["orders_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Add a document. A repeated `clientId` returns the stored document with 200. */
        post: operations["orders_documents_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/documents/{document_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Withdraw the document. The order's history keeps it. */
        delete: operations["orders_documents_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/eta": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description A delivered or cancelled order gives 409 `order_closed`. */
        post: operations["orders_eta_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/shipments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Add a shipment. A repeated `clientId` returns the stored shipment with 200. */
        post: operations["orders_shipments_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{order_id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description A status outside `nextStatuses` gives 409 `invalid_status_transition`. */
        post: operations["orders_status_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Products that are not archived, in pages of 20: an exact code first, then by name. */
        get: operations["products_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/products/{product_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Runs in a transaction whose row policies are those of the access token's user. */
        get: operations["products_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/products/facets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The filter values of a search. A value without products appears only when selected. */
        get: operations["products_facets_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shipments/{shipment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The position and trail, oldest first. 409 `tracking_unavailable` unless in transit. */
        get: operations["shipments_retrieve"];
        put?: never;
        post?: never;
        /** @description Void the shipment. The order's history keeps it. */
        delete: operations["shipments_destroy"];
        options?: never;
        head?: never;
        /** @description Correct the given fields. `lines` replaces all lines. */
        patch: operations["shipments_partial_update"];
        trace?: never;
    };
    "/shipments/{shipment_id}/delivery": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Mark the shipment delivered. The order's status does not change. */
        post: operations["shipments_delivery_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shipments/{shipment_id}/positions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Add a position. A repeated `at` returns the stored position. */
        post: operations["shipments_positions_create"];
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
        AcknowledgementRequest: {
            ids: string[];
        };
        AppOrder: {
            /** Format: uuid */
            id: string;
            /** @description Equals `appOrderNumber` until the ERP sets its own. */
            number: string;
            appOrderNumber: string;
            customerNumber: string;
            placedByEmail: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            orderDate: string;
            /** Format: date */
            requestedDate: string | null;
            status: components["schemas"]["OrderStatus"];
            poNumber: string | null;
            shipTo: string | null;
            lines: components["schemas"]["AppOrderLine"][];
        };
        AppOrderLine: {
            lineNumber: number;
            productCode: string;
            productName: string;
            /** @description A plain decimal, such as `12.500`. */
            quantity: string;
            unit: components["schemas"]["Unit"];
        };
        Attachment: {
            /** Format: uuid */
            id: string;
            name: string;
            mime: string;
            sizeBytes: number;
            width: number | null;
            height: number | null;
            hasThumbnail: boolean;
        };
        Author: {
            /** Format: uuid */
            id: string;
            name: string;
            role: components["schemas"]["Role"];
        };
        Calendar: {
            results: components["schemas"]["CalendarEvent"][];
        };
        CalendarEvent: components["schemas"]["MeetingEvent"] | components["schemas"]["DeliveryEvent"];
        CarrierPositionRequest: {
            carrierRef: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /** Format: date-time */
            at: string;
        };
        ChangeFrame: {
            /** @constant */
            readonly type: "change";
            resource: components["schemas"]["Resource"];
            /** Format: uuid */
            resourceId: string;
        };
        CharacteristicFacet: {
            name: string;
            values: components["schemas"]["FacetValue"][];
        };
        ChatAckFrame: {
            /** @constant */
            readonly type: "ack";
            /** Format: uuid */
            id: string;
            clientId: string;
            /** Format: uuid */
            companyId: string;
            sequenceNumber: number;
            /** Format: date-time */
            at: string;
        };
        ChatClientFrameRequest: components["schemas"]["MessageClientFrameRequest"] | components["schemas"]["TypingClientFrameRequest"] | components["schemas"]["ReadClientFrameRequest"] | components["schemas"]["PingClientFrameRequest"];
        ChatFrame: components["schemas"]["ChatMessageFrame"] | components["schemas"]["ChatAckFrame"] | components["schemas"]["ChatTypingFrame"] | components["schemas"]["ChatReadFrame"] | components["schemas"]["ChatPongFrame"] | components["schemas"]["ErrorFrame"];
        ChatMessage: {
            /** Format: uuid */
            id: string;
            clientId: string;
            /** Format: uuid */
            authorId: string;
            author: components["schemas"]["Author"];
            body: string;
            attachments: components["schemas"]["Attachment"][];
            /** Format: date-time */
            at: string;
            /** Format: uuid */
            companyId: string;
            sequenceNumber: number;
        };
        ChatMessageFrame: {
            /** Format: uuid */
            id: string;
            clientId: string;
            /** Format: uuid */
            authorId: string;
            author: components["schemas"]["Author"];
            body: string;
            attachments: components["schemas"]["Attachment"][];
            /** Format: date-time */
            at: string;
            /** Format: uuid */
            companyId: string;
            sequenceNumber: number;
            /** @constant */
            readonly type: "message";
        };
        ChatPage: {
            /** Format: uuid */
            companyId: string;
            lastSequenceNumber: number;
            /** @description How far this user has read. */
            readSequenceNumber: number;
            /** @description How far anyone of the other role has read. */
            counterpartReadSequenceNumber: number;
            results: components["schemas"]["ChatMessage"][];
            nextCursor: string | null;
        };
        ChatPongFrame: {
            /** @constant */
            readonly type: "pong";
            conversations: components["schemas"]["ConversationState"][];
        };
        ChatReadFrame: {
            /** @constant */
            readonly type: "read";
            /** Format: uuid */
            companyId: string;
            user: components["schemas"]["Author"];
            sequenceNumber: number;
        };
        ChatTypingFrame: {
            /** @constant */
            readonly type: "typing";
            /** Format: uuid */
            companyId: string;
            user: components["schemas"]["Author"];
        };
        /** @enum {string} */
        ClaimCategory: "quality" | "damage" | "quantity" | "delay" | "documents" | "other";
        /** @enum {string} */
        ClaimOutcome: "credit" | "replacement" | "rejected" | "no_action";
        CompanySummary: {
            /** Format: uuid */
            id: string;
            name: string;
        };
        Conversation: {
            /** Format: uuid */
            companyId: string;
            lastSequenceNumber: number;
            /** @description How far this user has read. */
            readSequenceNumber: number;
            /** @description How far anyone of the other role has read. */
            counterpartReadSequenceNumber: number;
            companyName: string;
            /** @description The manager for a customer, else the company. */
            counterpartName: string;
            lastMessage: components["schemas"]["ChatMessage"] | null;
            unreadCount: number;
        };
        ConversationList: {
            results: components["schemas"]["Conversation"][];
            nextCursor: string | null;
        };
        ConversationState: {
            /** Format: uuid */
            companyId: string;
            lastSequenceNumber: number;
            /** @description How far this user has read. */
            readSequenceNumber: number;
            /** @description How far anyone of the other role has read. */
            counterpartReadSequenceNumber: number;
        };
        CoordinatesRequest: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
        };
        CurrentFile: {
            /** Format: uuid */
            id: string;
            fileName: string;
            mimeType: string;
            sizeBytes: number;
            readonly version: number;
        };
        Dashboard: {
            openOrderCount: number;
            inTransitCount: number;
            openInquiryCount: number;
            unreadChatCount: number;
            upcomingEvents: components["schemas"]["CalendarEvent"][];
            latestChanges: components["schemas"]["OrderEvent"][];
        };
        DeletionRequest: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            createdAt: string;
        };
        DeliveryEvent: {
            /** @constant */
            readonly type: "delivery";
            /**
             * Format: uuid
             * @description The shipment's id, or else the order's.
             */
            id: string;
            /** Format: date */
            date: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: uuid */
            orderId: string;
            orderNumber: string;
            companyName: string;
            destination: string;
            firstProductName: string;
            lineCount: number;
        };
        Destination: {
            name: string | null;
            /** Format: double */
            lat: number | null;
            /** Format: double */
            lng: number | null;
        };
        /** @enum {string} */
        DocumentKind: "invoice" | "packing_list" | "bill_of_lading" | "coa" | "other";
        Download: {
            /** Format: uuid */
            id: string;
            sourceType: components["schemas"]["SourceType"];
            /** Format: uuid */
            sourceId: string;
            localUri: string;
            fileName: string;
            mimeType: string;
            sizeBytes: number;
            title: string;
            /** @description The product's name or the order's number. */
            sourceLabel: string;
            version: number;
            /** Format: date-time */
            downloadedAt: string;
            isWithdrawn: boolean;
            hasNewerVersion: boolean;
            /** @description What a new download would fetch; null when withdrawn. */
            currentFile: components["schemas"]["CurrentFile"] | null;
        };
        DownloadCreateRequest: {
            /** @description The local copy's path, relative to the app's document directory. */
            localUri?: string;
            /** @description The downloaded version; by default the current one. */
            version?: number;
            clientId?: string;
            sourceType: components["schemas"]["SourceType"];
            /** Format: uuid */
            sourceId: string;
        };
        Error: {
            code: string;
            message: string;
            fieldErrors?: {
                [key: string]: string[];
            };
        };
        ErrorFrame: {
            code: string;
            message: string;
            fieldErrors?: {
                [key: string]: string[];
            };
            /** @constant */
            readonly type: "error";
            clientId?: string;
        };
        FacetValue: {
            value: string;
            /** @description Products with this value that match the query and every other facet's filter. */
            count: number;
        };
        ForgotPasswordRequest: {
            /** Format: email */
            email: string;
        };
        InquiryCounts: {
            qa: components["schemas"]["InquiryStatusCounts"];
            cc: components["schemas"]["InquiryStatusCounts"];
        };
        InquiryDetail: {
            /** Format: uuid */
            id: string;
            reference: string;
            type: components["schemas"]["InquiryType"];
            status: components["schemas"]["InquiryStatus"];
            subject: string;
            /** Format: uuid */
            authorId: string;
            /** Format: uuid */
            companyId: string;
            companyName: string;
            /** Format: uuid */
            productId: string | null;
            productCode: string | null;
            productName: string | null;
            /** Format: uuid */
            orderId: string | null;
            orderNumber: string | null;
            outcome: components["schemas"]["ClaimOutcome"] | components["schemas"]["Null"];
            lastMessagePreview: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastReplyAt: string;
            /**
             * Format: date-time
             * @description Null unless the status is `open`.
             */
            waitingSince: string | null;
            category: components["schemas"]["ClaimCategory"] | components["schemas"]["Null"];
            /** Format: uuid */
            orderLineId: string | null;
            orderLineProductName: string | null;
            lotNumber: string;
            canClose: boolean;
            /** @description Oldest first. */
            messages: components["schemas"]["Message"][];
        };
        InquiryReplyRequest: {
            clientId: string;
            body: string;
            attachmentIds?: string[];
        };
        /** @enum {string} */
        InquiryStatus: "open" | "answered" | "closed";
        InquiryStatusChangeRequest: {
            status: components["schemas"]["InquiryStatus"];
            outcome?: components["schemas"]["ClaimOutcome"] | components["schemas"]["Null"];
        };
        InquiryStatusCounts: {
            open: number;
            answered: number;
            closed: number;
        };
        InquirySummary: {
            /** Format: uuid */
            id: string;
            reference: string;
            type: components["schemas"]["InquiryType"];
            status: components["schemas"]["InquiryStatus"];
            subject: string;
            /** Format: uuid */
            authorId: string;
            /** Format: uuid */
            companyId: string;
            companyName: string;
            /** Format: uuid */
            productId: string | null;
            productCode: string | null;
            productName: string | null;
            /** Format: uuid */
            orderId: string | null;
            orderNumber: string | null;
            outcome: components["schemas"]["ClaimOutcome"] | components["schemas"]["Null"];
            lastMessagePreview: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastReplyAt: string;
            /**
             * Format: date-time
             * @description Null unless the status is `open`.
             */
            waitingSince: string | null;
        };
        /** @enum {string} */
        InquiryType: "qa" | "cc";
        LocalCopy: {
            /** Format: uuid */
            id: string;
            sourceType: components["schemas"]["SourceType"];
            /** Format: uuid */
            sourceId: string;
            localUri: string;
        };
        LoginRequest: {
            email: string;
            password: string;
        };
        LogoutRequest: {
            refresh?: string;
        };
        Manager: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string;
        };
        Me: {
            /** Format: uuid */
            id: string;
            email: string;
            name: string;
            role: components["schemas"]["Role"];
            notifyOrders: boolean;
            notifyInquiries: boolean;
            /** Format: uuid */
            companyId?: string | null;
            managedCompanyIds?: string[];
            company: components["schemas"]["CompanySummary"] | null;
            manager: components["schemas"]["Manager"] | null;
            managedCompanies: components["schemas"]["CompanySummary"][];
        };
        Meeting: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId?: string;
            company: components["schemas"]["CompanySummary"];
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            location: string;
            /** Format: date-time */
            cancelledAt: string | null;
            createdBy: components["schemas"]["Author"];
        };
        MeetingCreateRequest: {
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            location?: string | null;
            /** Format: uuid */
            companyId: string;
            clientId?: string;
        };
        MeetingDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId?: string;
            company: components["schemas"]["CompanySummary"];
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            location: string;
            /** Format: date-time */
            cancelledAt: string | null;
            createdBy: components["schemas"]["Author"];
            /** @description The meeting as an iCalendar file. */
            readonly ics: string;
        };
        MeetingEvent: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId?: string;
            company: components["schemas"]["CompanySummary"];
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            location: string;
            /** Format: date-time */
            cancelledAt: string | null;
            createdBy: components["schemas"]["Author"];
            /** @constant */
            readonly type: "meeting";
        };
        Message: {
            /** Format: uuid */
            id: string;
            clientId: string;
            /** Format: uuid */
            authorId: string;
            author: components["schemas"]["Author"];
            body: string;
            attachments: components["schemas"]["Attachment"][];
            /** Format: date-time */
            at: string;
        };
        MessageClientFrameRequest: {
            /**
             * Format: uuid
             * @description Required for a manager.
             */
            companyId?: string;
            /** @constant */
            type: "message";
            clientId: string;
            body?: string;
            attachments?: string[];
        };
        NewDestinationRequest: {
            name?: string | null;
            /** Format: double */
            lat?: number | null;
            /** Format: double */
            lng?: number | null;
        };
        NewDocumentRequest: {
            /** Format: binary */
            file: Blob;
            /** @description Replaces the part's file name, which phones send percent-encoded. */
            name?: string;
            clientId?: string;
            kind: components["schemas"]["DocumentKind"];
            title?: string | null;
            lotNumber?: string | null;
        };
        NewInquiryRequest: {
            clientId: string;
            body: string;
            attachmentIds?: string[];
            type: components["schemas"]["InquiryType"];
            subject?: string;
            /** Format: uuid */
            productId?: string | null;
            /** Format: uuid */
            orderId?: string | null;
            /** Format: uuid */
            orderLineId?: string | null;
            lotNumber?: string;
            category?: components["schemas"]["ClaimCategory"] | components["schemas"]["Null"];
        };
        NewOrderLineRequest: {
            /** Format: uuid */
            productId: string;
            /** @description A plain decimal, such as `12.500`. */
            quantity: string;
            unit: components["schemas"]["Unit"];
        };
        NewOrderRequest: {
            clientId?: string;
            poNumber?: string | null;
            shipTo?: string | null;
            /** Format: date */
            requestedDate?: string | null;
            lines: components["schemas"]["NewOrderLineRequest"][];
        };
        NewShipmentLineRequest: {
            /** Format: uuid */
            orderLineId: string;
            /** @description A plain decimal, such as `12.500`. */
            quantity: string;
            lotNumber?: string | null;
            /** Format: date */
            bestBefore?: string | null;
        };
        NewShipmentRequest: {
            number?: string | null;
            carrierRef?: string | null;
            destination?: components["schemas"]["NewDestinationRequest"];
            /** Format: date */
            eta?: string | null;
            lines?: components["schemas"]["NewShipmentLineRequest"][];
            clientId?: string;
            mode: components["schemas"]["ShipmentMode"];
        };
        Notification: {
            /** Format: uuid */
            id: string;
            title: string;
            body: string;
            resource: components["schemas"]["Resource"];
            /** Format: uuid */
            resourceId: string;
            /** Format: date-time */
            createdAt: string;
        };
        NotificationFrame: {
            /** @constant */
            readonly type: "notification";
            notification: components["schemas"]["Notification"];
        };
        Null: null;
        OrderCompany: {
            /** Format: uuid */
            id: string;
            name: string;
        };
        OrderDetail: {
            /** Format: uuid */
            id: string;
            number: string;
            /** Format: uuid */
            companyId: string;
            company: components["schemas"]["OrderCompany"];
            /** Format: date */
            orderDate: string;
            status: components["schemas"]["OrderStatus"];
            /** Format: date */
            eta: string | null;
            /**
             * Format: date
             * @description The earliest ETA of an undelivered shipment. An open order is delayed when this date or `eta` is before the viewer's date.
             */
            nextShipmentEta: string | null;
            /** Format: date-time */
            deliveredAt: string | null;
            poNumber: string | null;
            firstProductName: string | null;
            lineCount: number;
            appNumber: string | null;
            shipTo: string | null;
            /** Format: date */
            requestedDate: string | null;
            readonly nextStatuses: components["schemas"]["OrderStatus"][];
            lines: components["schemas"]["OrderLine"][];
            shipments: components["schemas"]["Shipment"][];
            documents: components["schemas"]["ShippingDocument"][];
            /** @description Newest first. */
            history: components["schemas"]["OrderEvent"][];
        };
        OrderEtaChangeRequest: {
            /** Format: date */
            eta: string | null;
            reason?: string | null;
        };
        OrderEvent: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orderId: string;
            orderNumber: string;
            kind: components["schemas"]["OrderEventKind"];
            to: components["schemas"]["OrderStatus"] | components["schemas"]["Null"];
            /** Format: date */
            fromEta: string | null;
            /** Format: date */
            toEta: string | null;
            shipment: components["schemas"]["ShipmentSummary"] | null;
            document: components["schemas"]["ShippingDocument"] | null;
            note: string | null;
            actor: components["schemas"]["Author"] | null;
            /** Format: date-time */
            at: string;
            from: components["schemas"]["OrderStatus"] | components["schemas"]["Null"];
        };
        /** @enum {string} */
        OrderEventKind: "status_changed" | "eta_changed" | "shipment_added" | "shipment_corrected" | "shipment_delivered" | "shipment_voided" | "document_added" | "document_withdrawn";
        OrderLine: {
            /** Format: uuid */
            id: string;
            lineNumber: number;
            /** Format: uuid */
            productId: string;
            productCode: string;
            productName: string;
            isProductArchived: boolean;
            /** @description A plain decimal, such as `12.500`. */
            quantity: string;
            unit: components["schemas"]["Unit"];
            /** @description A plain decimal, such as `12.500`. */
            shippedQuantity: string | null;
        };
        OrderLineUpsertRequest: {
            lineNumber: number;
            /** @description A plain decimal, such as `12.500`. */
            quantity?: string;
            productCode?: string;
            unit?: components["schemas"]["Unit"];
        };
        /** @enum {string} */
        OrderStatus: "received" | "confirmed" | "in_production" | "shipped" | "in_transit" | "delivered" | "cancelled";
        OrderStatusChangeRequest: {
            status: components["schemas"]["OrderStatus"];
            note?: string | null;
        };
        OrderSummary: {
            /** Format: uuid */
            id: string;
            number: string;
            /** Format: uuid */
            companyId: string;
            company: components["schemas"]["OrderCompany"];
            /** Format: date */
            orderDate: string;
            status: components["schemas"]["OrderStatus"];
            /** Format: date */
            eta: string | null;
            /**
             * Format: date
             * @description The earliest ETA of an undelivered shipment. An open order is delayed when this date or `eta` is before the viewer's date.
             */
            nextShipmentEta: string | null;
            /** Format: date-time */
            deliveredAt: string | null;
            poNumber: string | null;
            firstProductName: string | null;
            lineCount: number;
        };
        OrderUpsertRequest: {
            customerNumber?: string;
            appOrderNumber?: string | null;
            poNumber?: string | null;
            /** Format: date */
            orderDate?: string;
            status?: components["schemas"]["OrderStatus"];
            /** Format: date */
            eta?: string | null;
            shipTo?: string | null;
            lines?: components["schemas"]["OrderLineUpsertRequest"][];
            shipments?: components["schemas"]["ShipmentUpsertRequest"][];
        };
        PaginatedAppOrderList: {
            results: components["schemas"]["AppOrder"][];
            nextCursor: string | null;
        };
        PaginatedDeletionRequestList: {
            results: components["schemas"]["DeletionRequest"][];
            nextCursor: string | null;
        };
        PaginatedDownloadList: {
            results: components["schemas"]["Download"][];
            nextCursor: string | null;
        };
        PaginatedInquirySummaryList: {
            results: components["schemas"]["InquirySummary"][];
            nextCursor: string | null;
        };
        PaginatedMeetingList: {
            results: components["schemas"]["Meeting"][];
            nextCursor: string | null;
        };
        PaginatedNotificationList: {
            results: components["schemas"]["Notification"][];
            nextCursor: string | null;
        };
        PaginatedOrderSummaryList: {
            results: components["schemas"]["OrderSummary"][];
            nextCursor: string | null;
        };
        PaginatedProductCardList: {
            results: components["schemas"]["ProductCard"][];
            nextCursor: string | null;
        };
        PatchedDownloadUpdateRequest: {
            /** @description The local copy's path, relative to the app's document directory. */
            localUri?: string;
            /** @description The downloaded version; by default the current one. */
            version?: number;
        };
        PatchedMeetingUpdateRequest: {
            title?: string;
            /** Format: date-time */
            startAt?: string;
            /** Format: date-time */
            endAt?: string;
            location?: string | null;
        };
        PatchedNotificationSettingsRequest: {
            notifyOrders?: boolean;
            notifyInquiries?: boolean;
        };
        PatchedShipmentCorrectionRequest: {
            number?: string | null;
            carrierRef?: string | null;
            destination?: components["schemas"]["NewDestinationRequest"];
            /** Format: date */
            eta?: string | null;
            lines?: components["schemas"]["NewShipmentLineRequest"][];
            mode?: components["schemas"]["ShipmentMode"];
            note?: string | null;
        };
        PingClientFrameRequest: {
            /** @constant */
            type: "ping";
        };
        Position: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /** Format: date-time */
            at: string;
        };
        PositionBatchRequest: {
            positions: components["schemas"]["CarrierPositionRequest"][];
        };
        PositionBatchResult: {
            acceptedCount: number;
            refused: components["schemas"]["RefusedPosition"][];
        };
        PositionRequest: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /** Format: date-time */
            at: string;
        };
        Product: {
            /** Format: uuid */
            id: string;
            code: string;
            name: string;
            form: string;
            isArchived: boolean;
            industries: string[];
            applications: string[];
            isBookmarked: boolean;
            description: string;
            searchTerms: string[];
            characteristics: {
                [key: string]: string;
            };
            techFiles: components["schemas"]["TechFile"][];
        };
        ProductCard: {
            /** Format: uuid */
            id: string;
            code: string;
            name: string;
            form: string;
            isArchived: boolean;
            industries: string[];
            applications: string[];
            isBookmarked: boolean;
        };
        ProductFacets: {
            totalCount: number;
            industries: components["schemas"]["FacetValue"][];
            applications: components["schemas"]["FacetValue"][];
            characteristics: components["schemas"]["CharacteristicFacet"][];
        };
        ProductPage: {
            results: components["schemas"]["ProductCard"][];
            totalCount: number;
            page: number;
        };
        PushFrame: components["schemas"]["ChangeFrame"] | components["schemas"]["NotificationFrame"] | components["schemas"]["PushPongFrame"] | components["schemas"]["ErrorFrame"];
        PushPongFrame: {
            /** @constant */
            readonly type: "pong";
            /** Format: uuid */
            pendingNotificationId: string | null;
        };
        ReadClientFrameRequest: {
            /**
             * Format: uuid
             * @description Required for a manager.
             */
            companyId?: string;
            /** @constant */
            type: "read";
            /** @description The last message on screen. Defaults to the newest one. */
            sequenceNumber?: number;
        };
        RefreshRequest: {
            refresh: string;
        };
        RefusedPosition: {
            index: number;
            /** @description `validation_error` or `no_matching_shipment`. */
            code: string;
            message: string;
        };
        /** @enum {string} */
        Resource: "order" | "inquiry" | "chat" | "meeting" | "account";
        /** @enum {string} */
        Role: "customer" | "manager" | "admin";
        Shipment: {
            /** Format: uuid */
            id: string;
            number: string;
            mode: components["schemas"]["ShipmentMode"];
            carrierRef: string | null;
            /** Format: uuid */
            orderId: string;
            destination: components["schemas"]["Destination"];
            /** Format: date */
            eta: string | null;
            /** Format: date-time */
            deliveredAt: string | null;
            isTrackable: boolean;
            lines: components["schemas"]["ShipmentLine"][];
        };
        ShipmentLine: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orderLineId: string;
            productName: string;
            /** @description A plain decimal, such as `12.500`. */
            quantity: string;
            unit: components["schemas"]["Unit"];
            lotNumber: string | null;
            /** Format: date */
            bestBefore: string | null;
        };
        ShipmentLineUpsertRequest: {
            lineNumber: number;
            /** @description A plain decimal, such as `12.500`. */
            quantity?: string;
            lotNumber?: string | null;
            /** Format: date */
            bestBefore?: string | null;
        };
        /** @enum {string} */
        ShipmentMode: "truck" | "ship";
        ShipmentSummary: {
            /** Format: uuid */
            id: string;
            number: string;
            mode: components["schemas"]["ShipmentMode"];
            carrierRef: string | null;
        };
        ShipmentUpsertRequest: {
            shipmentNumber: string;
            mode?: components["schemas"]["ShipmentMode"];
            carrierRef?: string | null;
            destination?: string | null;
            destinationCoordinates?: components["schemas"]["CoordinatesRequest"];
            /** Format: date */
            eta?: string | null;
            /** Format: date-time */
            deliveredAt?: string | null;
            lines?: components["schemas"]["ShipmentLineUpsertRequest"][];
        };
        ShippingDocument: {
            /** Format: uuid */
            id: string;
            fileName: string;
            mimeType: string;
            sizeBytes: number;
            /** Format: uuid */
            orderId: string;
            kind: components["schemas"]["DocumentKind"];
            title: string;
            lotNumber: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            withdrawnAt: string | null;
        };
        /** @enum {string} */
        SourceType: "tech_file" | "shipping_doc";
        TechFile: {
            /** Format: uuid */
            id: string;
            fileName: string;
            mimeType: string;
            sizeBytes: number;
            /** Format: uuid */
            productId: string;
            title: string;
            /** @description The extension, such as `pdf`. */
            fileType: string;
            version: number;
            /** Format: date-time */
            updatedAt: string;
        };
        TokenPair: {
            access: string;
            refresh: string;
        };
        Tracking: {
            /** Format: uuid */
            id: string;
            number: string;
            mode: components["schemas"]["ShipmentMode"];
            carrierRef: string | null;
            /** Format: uuid */
            orderId: string;
            destination: components["schemas"]["Destination"];
            /** Format: date */
            eta: string | null;
            orderNumber: string;
            /** Format: date */
            orderEta: string | null;
            /** Format: double */
            lat: number | null;
            /** Format: double */
            lng: number | null;
            /** Format: date-time */
            positionAt: string | null;
            trail: components["schemas"]["Position"][];
        };
        TypingClientFrameRequest: {
            /**
             * Format: uuid
             * @description Required for a manager.
             */
            companyId?: string;
            /** @constant */
            type: "typing";
        };
        /** @enum {string} */
        Unit: "kg" | "t" | "bag" | "drum";
        UploadRequest: {
            /** Format: binary */
            file: Blob;
            /** @description Replaces the part's file name, which phones send percent-encoded. */
            name?: string;
        };
        UpsertResult: {
            /** Format: uuid */
            id: string;
            number: string;
            status: components["schemas"]["OrderStatus"];
            /** Format: date */
            eta: string | null;
            isCreated: boolean;
            isChanged: boolean;
            /** @description The values that were skipped. */
            warnings: components["schemas"]["UpsertWarning"][];
        };
        UpsertWarning: {
            field: string;
            message: string;
        };
        WithdrawnDownloads: {
            results: components["schemas"]["LocalCopy"][];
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
    attachments_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["UploadRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attachment"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    auth_forgot_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ForgotPasswordRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    auth_login_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    auth_logout_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["LogoutRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    auth_refresh_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    bookmarks_list: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedProductCardList"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    bookmarks_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                product_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    bookmarks_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                product_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    calendar_retrieve: {
        parameters: {
            query: {
                from: string;
                to: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Calendar"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    chat_retrieve: {
        parameters: {
            query?: {
                /** @description Required for a manager. */
                companyId?: string;
                cursor?: string;
                /** @description A sequence number. */
                since?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatPage"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    conversations_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationList"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    dashboard_retrieve: {
        parameters: {
            query?: {
                /** @description The phone's offset from UTC, which decides the date of today. */
                utcOffsetMinutes?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dashboard"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deletion_requests_list: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedDeletionRequestList"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deletion_requests_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionRequest"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionRequest"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    devices_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                push_token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    devices_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                push_token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloads_list: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedDownloadList"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloads_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DownloadCreateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Download"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Download"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloads_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                download_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedDownloadUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Download"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloads_withdrawn_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WithdrawnDownloads"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    files_retrieve: {
        parameters: {
            query?: {
                /** @description Serve the JPEG thumbnail of an attachment that has one. */
                thumbnail?: boolean;
            };
            header?: never;
            path: {
                file_id: string;
                kind: "attachment" | "shipping_doc" | "tech_file";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": Blob;
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    health_live_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    health_ready_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inquiries_list: {
        parameters: {
            query?: {
                companyId?: string;
                cursor?: string;
                status?: ("open" | "answered" | "closed")[];
                type?: "qa" | "cc";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedInquirySummaryList"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inquiries_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewInquiryRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InquiryDetail"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inquiries_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inquiry_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InquiryDetail"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inquiries_messages_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inquiry_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InquiryReplyRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inquiries_status_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inquiry_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InquiryStatusChangeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InquiryDetail"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inquiries_counts_retrieve: {
        parameters: {
            query?: {
                companyId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InquiryCounts"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    integration_orders_list: {
        parameters: {
            query?: {
                cursor?: string;
                /** @description Only open orders to which the ERP has not given its number. */
                pending?: boolean;
                status?: ("received" | "confirmed" | "in_production" | "shipped" | "in_transit" | "delivered" | "cancelled")[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedAppOrderList"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    integration_orders_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                number: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["OrderUpsertRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UpsertResult"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UpsertResult"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    integration_orders_documents_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                number: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["NewDocumentRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShippingDocument"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShippingDocument"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    integration_positions_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PositionBatchRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PositionBatchResult"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    me_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    me_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedNotificationSettingsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    meetings_list: {
        parameters: {
            query?: {
                companyId?: string;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedMeetingList"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    meetings_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MeetingCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingDetail"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    meetings_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingDetail"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    meetings_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    meetings_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedMeetingUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingDetail"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    notifications_list: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedNotificationList"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    notifications_ack_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AcknowledgementRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    orders_list: {
        parameters: {
            query?: {
                companyId?: string;
                cursor?: string;
                from?: string;
                q?: string;
                status?: ("received" | "confirmed" | "in_production" | "shipped" | "in_transit" | "delivered" | "cancelled")[];
                to?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedOrderSummaryList"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    orders_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewOrderRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderDetail"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderDetail"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    orders_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderDetail"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    orders_documents_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["NewDocumentRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShippingDocument"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShippingDocument"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    orders_documents_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
                order_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    orders_eta_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderEtaChangeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderDetail"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    orders_shipments_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewShipmentRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shipment"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shipment"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    orders_status_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                order_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderStatusChangeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderDetail"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    products_list: {
        parameters: {
            query?: {
                application?: string[];
                char?: (string)[];
                industry?: string[];
                page?: number;
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductPage"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    products_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                product_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Product"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    products_facets_retrieve: {
        parameters: {
            query?: {
                application?: string[];
                char?: (string)[];
                industry?: string[];
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductFacets"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    shipments_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shipment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tracking"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    shipments_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shipment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    shipments_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shipment_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedShipmentCorrectionRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shipment"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    shipments_delivery_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shipment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shipment"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    shipments_positions_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shipment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PositionRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Position"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request failed. `message` is fit to show to a user. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
}
