"""Invented posts and comments in the demo accounts' neighbourhood."""

from datetime import timedelta

from dev.seeds.accounts import CARER, DEMO_HOME_AREA, GUARDIAN, NEIGHBORS, DemoAccount
from dev.seeds.context import SeedContext
from sallang.feed.comments import create_comment
from sallang.feed.models import PostCategory
from sallang.feed.posts import create_post
from sallang.feed.schemas import CommentRequest, PostRequest
from sallang.regions.service import require_region

# Author, category, text, price in KRW and age in minutes.
POSTS: list[tuple[DemoAccount, PostCategory, str, int | None, int]] = [
    (
        NEIGHBORS[0],
        PostCategory.WALK_MATE,
        "평일 저녁 7시 서울숲 같이 걸어요\n4살 말티즈예요. 낯은 조금 가리지만 금방 친해져요.",
        None,
        42,
    ),
    (
        NEIGHBORS[1],
        PostCategory.TRADE,
        "소형견 이동가방, 두 번 썼어요\n5kg까지 넉넉해요. 성수역에서 직거래해요.",
        18_000,
        75,
    ),
    (CARER, PostCategory.NEWS, "한강 나들목 산책로가 이번 주말까지 공사 중이에요", None, 190),
    (GUARDIAN, PostCategory.TRADE, "작아진 겨울 패딩 나눔해요\n등길이 30cm예요.", 0, 600),
    (NEIGHBORS[2], PostCategory.WALK_MATE, "대형견 친구 있을까요? 주말 아침에 걸어요", None, 1500),
]
COMMENTS = [
    (NEIGHBORS[2], "좋은 글 고마워요!"),
    (CARER, "저희도 근처 살아요. 산책하다 만나면 인사해요."),
]


def seed_feed(context: SeedContext) -> None:
    region = require_region(context.session, DEMO_HOME_AREA)
    for author, category, text, price_krw, age_minutes in POSTS:
        created_at = context.current_time - timedelta(minutes=age_minutes)
        post = PostRequest(
            category=category, text=text, price_krw=price_krw, region_code=region.code
        )
        create_post(context.session, author, post, created_at)
        for commenter, comment_text in COMMENTS:
            if commenter != author:
                created_at += timedelta(minutes=10)
                comment = CommentRequest(post_id=post.id, text=comment_text)
                create_comment(context.session, commenter, comment, created_at)
