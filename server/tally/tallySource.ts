import type {
  InputMapping,
  TallyInput,
  TallyProtocol,
  TallyStatus,
} from "@oncans/protocol/admin"
import type { FastifyBaseLogger } from "fastify"
import type { Clock } from "../live/clock"
import { applyMixerTally } from "../live/control/events"
import type { LiveProduction } from "../live/liveProduction"
import { Watchdog } from "../watchdog"
import {
  getErrorCode,
  type LinkSettings,
  type OpenTallyLink,
} from "./links/tallyLink"
import { openTsl31Link, openTsl50Link } from "./links/tslLink"
import { openVmixLink } from "./links/vmixLink"
import { MixerInputs } from "./mixerInputs"

export const REOPEN_DELAY_MS = 1000

const LINK_ADAPTERS: Record<TallyProtocol, OpenTallyLink> = {
  tsl31: openTsl31Link,
  tsl50: openTsl50Link,
  vmix: openVmixLink,
}

export interface TallyServices {
  host: string
  clock: Clock
  logger: FastifyBaseLogger
}

/** Keeps the link to one mixer open, and applies its tally to the mapped members. */
export class TallySource {
  private mappings: readonly InputMapping[] = []
  private inputs = new MixerInputs()
  private failure: string | null = null
  private refusedAddress: string | null = null
  private linkController = new AbortController()
  private readonly reopenTimer: Watchdog

  constructor(
    private readonly id: string,
    readonly settings: LinkSettings,
    readonly production: LiveProduction,
    private readonly services: TallyServices,
  ) {
    this.reopenTimer = new Watchdog(
      services.clock,
      REOPEN_DELAY_MS,
      () => void this.openLink(),
    )
  }

  setMappings(mappings: readonly InputMapping[]): void {
    this.mappings = mappings
    this.publishTally()
  }

  getStatus(): TallyStatus {
    const { id, inputs, failure, refusedAddress } = this
    const downState = failure ? "failed" : "waiting"
    return {
      tallySourceId: id,
      linkState: inputs.isEmpty() ? downState : "connected",
      failure,
      refusedAddress,
      inputs: inputs.listInputs(),
    }
  }

  /** Never rejects: a link that fails is opened again after `REOPEN_DELAY_MS`. */
  async openLink(): Promise<void> {
    this.linkController = new AbortController()
    const { signal } = this.linkController
    const { host, clock } = this.services
    const reportFailure = (errorCode: string): void => {
      if (!signal.aborted) this.handleFailure(errorCode)
    }

    try {
      await LINK_ADAPTERS[this.settings.protocol](this.settings, {
        host,
        clock,
        signal,
        updateInputs: (inputs) => this.updateInputs(inputs),
        replaceInputs: (inputs) => this.replaceInputs(inputs),
        reportOpen: () => (this.failure = null),
        reportRefusedSender: (address) => (this.refusedAddress = address),
        reportFailure,
      })
    } catch (error) {
      reportFailure(getErrorCode(error))
    }
  }

  /** Leaves the mapped members `unknown`. Idempotent. */
  closeLink(): void {
    this.reopenTimer.cancelTimeout()
    this.linkController.abort()
    this.replaceInputs([])
  }

  private handleFailure(errorCode: string): void {
    if (errorCode !== this.failure) {
      this.services.logger.warn(
        { tallySourceId: this.id, errorCode },
        "Tally link failed; retrying",
      )
    }
    this.failure = errorCode
    this.closeLink()
    this.reopenTimer.restartTimeout()
  }

  private replaceInputs(inputs: TallyInput[]): void {
    this.inputs = new MixerInputs()
    this.updateInputs(inputs)
  }

  private updateInputs(inputs: TallyInput[]): void {
    for (const input of inputs) this.inputs.updateInput(input)
    this.publishTally()
  }

  private publishTally(): void {
    applyMixerTally(
      this.production,
      this.id,
      this.inputs.getTallyByMemberId(this.mappings),
    )
  }
}
