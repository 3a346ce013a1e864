"""Requests that the billing tests share."""

from datetime import datetime


async def submit_receipt(client, receipt):
    return await client.post("/api/purchases", json=receipt)


async def fetch_allowance(client):
    return (await client.get("/api/allowance")).raise_for_status().json()


async def fetch_bonus_balance(client):
    return (await fetch_allowance(client))["bonusBalance"]


async def fetch_access(client):
    return (await fetch_allowance(client))["access"]


async def fetch_access_end(client):
    access = await fetch_access(client)
    return access and datetime.fromisoformat(access["endsAt"])
