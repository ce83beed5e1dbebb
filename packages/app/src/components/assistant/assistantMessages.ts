import { AssistantError, type AssistantFailure } from "../../services/Assistant";
import { UnreadableImageError } from "../../services/storePhoto";

export interface FailureMessage {
  title: string;
  message: string;
  /** True when the remedy is in the assistant's settings, not another try. */
  needsSettings?: boolean;
}

const FAILURE_MESSAGES: Record<AssistantFailure, FailureMessage> = {
  notConfigured: {
    title: "No key saved",
    message: "Add your key in the assistant’s settings.",
    needsSettings: true,
  },
  keyRefused: {
    title: "Key refused",
    message:
      "Your provider did not accept the key. It is still saved: check that it is active, or replace it.",
    needsSettings: true,
  },
  endpointNotFound: {
    title: "Address or model not found",
    message: "Check the endpoint and the model name.",
    needsSettings: true,
  },
  requestRejected: {
    title: "Request refused",
    message: "Check the model name. If you sent a photo, this model may not read images.",
    needsSettings: true,
  },
  rateLimited: {
    title: "Limit reached",
    message:
      "Your provider has had too many requests, or your credit has run out. Try again later.",
  },
  serverError: {
    title: "Provider unavailable",
    message: "Your provider has a problem on its side. Try again later.",
  },
  unreadableReply: {
    title: "Unreadable reply",
    message: "The answer held no text. A Wi-Fi login page or a wrong endpoint can cause this.",
  },
  timeout: { title: "No answer in 30 seconds", message: "The connection may be weak. Try again." },
  unreachable: {
    title: "Provider not reached",
    message: "Check your connection and the endpoint, then try again.",
  },
};

export function describeAssistantError(error: unknown): FailureMessage {
  if (error instanceof AssistantError) return FAILURE_MESSAGES[error.failure];
  if (error instanceof UnreadableImageError) {
    return {
      title: "Photo unreadable",
      message: "Nothing was sent. Choose another photo, or none.",
    };
  }
  return {
    title: "Key unavailable",
    message: "The phone’s secure storage could not be read. Enter the key again.",
    needsSettings: true,
  };
}
