import { QRCode } from "@mantine/core"
import { createInvitePageUrl } from "@oncans/protocol/admin"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { describeValidity, type MemberInvite } from "../../utils/invites"
import { Logo } from "../Logo"
import classes from "./InviteSheet.module.css"

/** A longer name is set smaller and not truncated, since its end often identifies it. */
const MAX_LARGE_NAME_LENGTH = 32

interface SheetDetails {
  productionName: string
  serverUrl: string
}

const InviteCard = memo(function InviteCard({
  productionName,
  serverUrl,
  member,
  invite,
}: SheetDetails & MemberInvite): ReactElement {
  const { t } = useTranslation()
  // Every phone camera opens an http link; not all of them open the app's own scheme.
  const pageUrl = createInvitePageUrl(serverUrl, invite.code)

  return (
    <article className={classes.card} aria-label={member.displayName}>
      <div className={classes.details}>
        <div className={classes.production}>
          <Logo size={20} />
          <span>{productionName}</span>
        </div>
        <h2
          className={classes.name}
          data-long={member.displayName.length > MAX_LARGE_NAME_LENGTH}
        >
          {member.displayName}
        </h2>
        <p>{t("sheet.instructions")}</p>
      </div>
      <QRCode
        value={pageUrl}
        size="42mm"
        color="#000"
        aria-label={t("invites.qrCode")}
      />
      <p className={classes.footer}>
        {describeValidity(invite)}
        <br />
        {pageUrl}
      </p>
    </article>
  )
})

export function InviteSheet({
  cards,
  ...details
}: SheetDetails & { cards: MemberInvite[] }): ReactElement {
  return (
    <div className={classes.sheet}>
      {cards.map((card) => (
        <InviteCard key={card.invite.id} {...details} {...card} />
      ))}
    </div>
  )
}
